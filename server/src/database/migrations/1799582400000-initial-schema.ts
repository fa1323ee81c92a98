import {MigrationInterface, QueryRunner} from 'typeorm';

export class InitialSchema1799582400000 implements MigrationInterface {
  name = 'InitialSchema1799582400000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "host" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "email" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_467afc630b525466490221b688c" UNIQUE ("email"),
                CONSTRAINT "PK_44424c24c2f9b1d7bbf8721f4c4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "connection" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "host_id" uuid NOT NULL,
                "kind" text NOT NULL,
                "provider" text NOT NULL,
                "name" text NOT NULL,
                "encrypted_credential" text NOT NULL,
                "account_digest" text NOT NULL,
                "webhook_token" text,
                "status" text NOT NULL DEFAULT 'ok',
                "failure" text,
                "failing_since" TIMESTAMP WITH TIME ZONE,
                "skipped_record_count" integer NOT NULL DEFAULT '0',
                "last_sync_at" TIMESTAMP WITH TIME ZONE,
                "last_attempt_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "next_poll_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "sync_request_count" integer NOT NULL DEFAULT '0',
                "served_request_count" integer NOT NULL DEFAULT '0',
                "import_version" integer NOT NULL DEFAULT '0',
                "lease_id" uuid,
                "lease_expires_at" TIMESTAMP WITH TIME ZONE,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_d59347068b3ea3b69405d2bb142" UNIQUE ("webhook_token"),
                CONSTRAINT "PK_be611ce8b8cf439091c82a334b2" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_21cde4c13252d6be366b517aeb" ON "connection" ("host_id", "account_digest")
        `);
    await queryRunner.query(`
            CREATE TABLE "property" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "host_id" uuid NOT NULL,
                "connection_id" uuid NOT NULL,
                "external_id" text NOT NULL,
                "name" text NOT NULL,
                "group_name" text,
                "time_zone" text,
                "default_check_in_time" text NOT NULL,
                "default_checkout_time" text NOT NULL,
                "has_host_settings" boolean NOT NULL DEFAULT false,
                "is_missing_from_source" boolean NOT NULL DEFAULT false,
                "import_version" integer NOT NULL DEFAULT '0',
                "language" text NOT NULL DEFAULT 'en',
                "clock_format" text NOT NULL DEFAULT '24h',
                "wifi_ssid" text,
                "encrypted_wifi_password" text,
                "host_note" text,
                "hidden_package_names" text array NOT NULL DEFAULT '{}',
                "photo_id" uuid,
                CONSTRAINT "UQ_de1f7420f9be811643a7de171d0" UNIQUE ("connection_id", "external_id"),
                CONSTRAINT "PK_d80743e6191258a5003d5843b4f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ac1caacada5ebab9e3f3e424d2" ON "property" ("host_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "alert" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "host_id" uuid NOT NULL,
                "type" text NOT NULL,
                "dedupe_key" text NOT NULL,
                "property_id" uuid,
                "connection_id" uuid,
                "run_id" uuid,
                "room_labels" text array NOT NULL DEFAULT '{}',
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_6d9436fddf579eef7ad9d7207f6" UNIQUE ("host_id", "type", "dedupe_key"),
                CONSTRAINT "PK_ad91cad659a3536465d564a4b2f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_fa74ff65b57443892646561764" ON "alert" ("property_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f586506651b2122a8ebf176032" ON "alert" ("connection_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c825528e3fc9650402943ba180" ON "alert" ("host_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "magic_link_token" (
                "token_hash" text NOT NULL,
                "email" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_32c55233e9d07dc286211d3f483" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "session" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "host_id" uuid NOT NULL,
                "token_hash" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_a83507eb0338ac037780e02f2b9" UNIQUE ("token_hash"),
                CONSTRAINT "PK_f55da76ac1c3ac420f444d2ff11" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6ca92e2ba2f0754bcebefb1e07" ON "session" ("host_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2223e981900a413ce4ce6386f9" ON "session" ("expires_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "device" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "token_hash" text NOT NULL,
                "property_id" uuid,
                "model" text NOT NULL,
                "room_label" text,
                "guest_mode" boolean NOT NULL DEFAULT true,
                "guest_mode_changed_at" TIMESTAMP WITH TIME ZONE,
                "activation_id" uuid,
                "activation_stay_id" uuid,
                "admin_pin_hash" jsonb,
                "state" text NOT NULL DEFAULT 'unlinked',
                "app_version" text NOT NULL,
                "active_stay_id" uuid,
                "is_clear_required" boolean NOT NULL DEFAULT false,
                "update_deferred" boolean NOT NULL DEFAULT false,
                "missing_rights" text array NOT NULL DEFAULT '{}',
                "is_setup_alert_raised" boolean NOT NULL DEFAULT false,
                "upload_dropped_at" TIMESTAMP WITH TIME ZONE,
                "apps" jsonb NOT NULL DEFAULT '[]',
                "last_seen_at" TIMESTAMP WITH TIME ZONE,
                "linked_at" TIMESTAMP WITH TIME ZONE,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_d63ae33f17c0a2b810b483c51f6" UNIQUE ("token_hash"),
                CONSTRAINT "PK_2dc10972aa4e27c01378dad2c72" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b146b5eec3ed41324be0f20a3a" ON "device" ("property_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "reservation" (
                "id" uuid NOT NULL,
                "property_id" uuid NOT NULL,
                "external_id" text,
                "guest_first_name" text,
                "source_arrival" jsonb NOT NULL,
                "source_departure" jsonb NOT NULL,
                "arrival_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "departure_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "late_checkout_at" TIMESTAMP WITH TIME ZONE,
                "ended_at" TIMESTAMP WITH TIME ZONE,
                "status" text NOT NULL,
                "missing_since" TIMESTAMP WITH TIME ZONE,
                "missing_sync_count" integer NOT NULL DEFAULT '0',
                "starts_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "checkout_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "checkout_trigger" text NOT NULL,
                "run_id" uuid NOT NULL,
                "is_checkout_processed" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_48b1f9922368359ab88e8bfa525" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e559b975cc85a84beaca33ab9c" ON "reservation" ("run_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4fb7dc3b8c6b7353cf0da763c1" ON "reservation" ("checkout_at")
            WHERE NOT is_checkout_processed
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4457e516ca6b85bf1fc818eeed" ON "reservation" ("property_id", "checkout_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f69da954f9aad799bdc18dc494" ON "reservation" ("property_id", "external_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "checkout_run" (
                "id" uuid NOT NULL,
                "property_id" uuid NOT NULL,
                "reservation_id" uuid,
                "trigger" text NOT NULL,
                "started_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_fabb116f7ef906b077e48a373e8" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8e73d3e0c5acef8cf20c54197d" ON "checkout_run" ("reservation_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_70979582f0a376628c60b8f8f7" ON "checkout_run" ("started_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5f23e0e185cd7c8aa59e87d230" ON "checkout_run" ("property_id", "started_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "run_device" (
                "run_id" uuid NOT NULL,
                "device_id" uuid NOT NULL,
                "room_label" text,
                "started_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "pending_since" TIMESTAMP WITH TIME ZONE,
                "finished_at" TIMESTAMP WITH TIME ZONE,
                "result" text NOT NULL DEFAULT 'pending',
                "failed_app_count" integer NOT NULL DEFAULT '0',
                "accounts_status" text,
                "accounts_error" text,
                "accounts_finished_at" TIMESTAMP WITH TIME ZONE,
                "clear_request_id" uuid,
                "clear_request_kind" text,
                "clear_requested_at" TIMESTAMP WITH TIME ZONE,
                "is_silence_alerted" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_7d04a5ac744485338f4bdf7bf48" PRIMARY KEY ("run_id", "device_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_17197bbdfe82591a78ec9a0356" ON "run_device" ("pending_since")
            WHERE result = 'pending'
                AND NOT is_silence_alerted
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a0d99a3ee60ee13030cf0c5056" ON "run_device" ("device_id")
            WHERE result = 'pending'
                OR clear_request_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1acbda9daaf4f7f521c6484e43" ON "run_device" ("device_id", "started_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "app_clear_result" (
                "run_id" uuid NOT NULL,
                "device_id" uuid NOT NULL,
                "package_name" text NOT NULL,
                "label" text NOT NULL,
                "status" text NOT NULL,
                "error" text,
                "finished_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_0def187f70e199dddab711d6b5c" PRIMARY KEY ("run_id", "device_id", "package_name")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "link_code" (
                "code" text NOT NULL,
                "device_id" uuid NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "used_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_847a2b1f9e72a9a9bfe38cb38b1" PRIMARY KEY ("code")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e3b0acbd3bd6bd760cb8e0af3a" ON "link_code" ("device_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "property_photo" (
                "property_id" uuid NOT NULL,
                "image" bytea NOT NULL,
                "thumbnail" bytea NOT NULL,
                CONSTRAINT "PK_ea6c8aaaa33fb85c4366f947049" PRIMARY KEY ("property_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limit" (
                "key" character varying(255) NOT NULL,
                "points" integer NOT NULL DEFAULT '0',
                "expire" bigint,
                CONSTRAINT "PK_e6c0c0608decdf78e4d4b263397" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "checkout_override" (
                "id" uuid NOT NULL,
                "sequence_number" BIGSERIAL NOT NULL,
                "reservation_id" uuid NOT NULL,
                "device_id" uuid,
                "source" text NOT NULL,
                "requested_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "checkout_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_bf4ce63d72fdb7087752b7e69dd" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_fa12d6e190aeddf44e445d3c1e" ON "checkout_override" ("reservation_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "provider_token" (
                "host_id" uuid NOT NULL,
                "account_digest" text NOT NULL,
                "key" text NOT NULL,
                "encrypted_token" text,
                "locked_until" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_8f319a1cafd196efa264c0e1f74" PRIMARY KEY ("host_id", "account_digest", "key")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "connection"
            ADD CONSTRAINT "FK_ade0f995739f598858ba280fec9" FOREIGN KEY ("host_id") REFERENCES "host"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "property"
            ADD CONSTRAINT "FK_ac1caacada5ebab9e3f3e424d21" FOREIGN KEY ("host_id") REFERENCES "host"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "property"
            ADD CONSTRAINT "FK_0318d72f0740e88dd5b238894d1" FOREIGN KEY ("connection_id") REFERENCES "connection"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert"
            ADD CONSTRAINT "FK_fa74ff65b57443892646561764a" FOREIGN KEY ("property_id") REFERENCES "property"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert"
            ADD CONSTRAINT "FK_f586506651b2122a8ebf1760321" FOREIGN KEY ("connection_id") REFERENCES "connection"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "alert"
            ADD CONSTRAINT "FK_b7a197417e3f74b8167f1e0a193" FOREIGN KEY ("host_id") REFERENCES "host"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "session"
            ADD CONSTRAINT "FK_6ca92e2ba2f0754bcebefb1e07a" FOREIGN KEY ("host_id") REFERENCES "host"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "device"
            ADD CONSTRAINT "FK_b146b5eec3ed41324be0f20a3ad" FOREIGN KEY ("property_id") REFERENCES "property"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reservation"
            ADD CONSTRAINT "FK_7de887db92a1f340818067d1fd7" FOREIGN KEY ("property_id") REFERENCES "property"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "checkout_run"
            ADD CONSTRAINT "FK_223b277c57716fd0efa7fff47f4" FOREIGN KEY ("property_id") REFERENCES "property"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "checkout_run"
            ADD CONSTRAINT "FK_8e73d3e0c5acef8cf20c54197d2" FOREIGN KEY ("reservation_id") REFERENCES "reservation"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "run_device"
            ADD CONSTRAINT "FK_293c26bb43b7b7972d42c2a34af" FOREIGN KEY ("device_id") REFERENCES "device"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "run_device"
            ADD CONSTRAINT "FK_7ed74fc14e7e66e30188e718841" FOREIGN KEY ("run_id") REFERENCES "checkout_run"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "app_clear_result"
            ADD CONSTRAINT "FK_43dcba4481cc5c4b6e14799bab2" FOREIGN KEY ("run_id", "device_id") REFERENCES "run_device"("run_id", "device_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "link_code"
            ADD CONSTRAINT "FK_e3b0acbd3bd6bd760cb8e0af3a2" FOREIGN KEY ("device_id") REFERENCES "device"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "property_photo"
            ADD CONSTRAINT "FK_ea6c8aaaa33fb85c4366f947049" FOREIGN KEY ("property_id") REFERENCES "property"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "checkout_override"
            ADD CONSTRAINT "FK_fa12d6e190aeddf44e445d3c1ed" FOREIGN KEY ("reservation_id") REFERENCES "reservation"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "provider_token"
            ADD CONSTRAINT "FK_a537f48e485c8f3e11bfde00858" FOREIGN KEY ("host_id") REFERENCES "host"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "provider_token" DROP CONSTRAINT "FK_a537f48e485c8f3e11bfde00858"
        `);
    await queryRunner.query(`
            ALTER TABLE "checkout_override" DROP CONSTRAINT "FK_fa12d6e190aeddf44e445d3c1ed"
        `);
    await queryRunner.query(`
            ALTER TABLE "property_photo" DROP CONSTRAINT "FK_ea6c8aaaa33fb85c4366f947049"
        `);
    await queryRunner.query(`
            ALTER TABLE "link_code" DROP CONSTRAINT "FK_e3b0acbd3bd6bd760cb8e0af3a2"
        `);
    await queryRunner.query(`
            ALTER TABLE "app_clear_result" DROP CONSTRAINT "FK_43dcba4481cc5c4b6e14799bab2"
        `);
    await queryRunner.query(`
            ALTER TABLE "run_device" DROP CONSTRAINT "FK_7ed74fc14e7e66e30188e718841"
        `);
    await queryRunner.query(`
            ALTER TABLE "run_device" DROP CONSTRAINT "FK_293c26bb43b7b7972d42c2a34af"
        `);
    await queryRunner.query(`
            ALTER TABLE "checkout_run" DROP CONSTRAINT "FK_8e73d3e0c5acef8cf20c54197d2"
        `);
    await queryRunner.query(`
            ALTER TABLE "checkout_run" DROP CONSTRAINT "FK_223b277c57716fd0efa7fff47f4"
        `);
    await queryRunner.query(`
            ALTER TABLE "reservation" DROP CONSTRAINT "FK_7de887db92a1f340818067d1fd7"
        `);
    await queryRunner.query(`
            ALTER TABLE "device" DROP CONSTRAINT "FK_b146b5eec3ed41324be0f20a3ad"
        `);
    await queryRunner.query(`
            ALTER TABLE "session" DROP CONSTRAINT "FK_6ca92e2ba2f0754bcebefb1e07a"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert" DROP CONSTRAINT "FK_b7a197417e3f74b8167f1e0a193"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert" DROP CONSTRAINT "FK_f586506651b2122a8ebf1760321"
        `);
    await queryRunner.query(`
            ALTER TABLE "alert" DROP CONSTRAINT "FK_fa74ff65b57443892646561764a"
        `);
    await queryRunner.query(`
            ALTER TABLE "property" DROP CONSTRAINT "FK_0318d72f0740e88dd5b238894d1"
        `);
    await queryRunner.query(`
            ALTER TABLE "property" DROP CONSTRAINT "FK_ac1caacada5ebab9e3f3e424d21"
        `);
    await queryRunner.query(`
            ALTER TABLE "connection" DROP CONSTRAINT "FK_ade0f995739f598858ba280fec9"
        `);
    await queryRunner.query(`
            DROP TABLE "provider_token"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fa12d6e190aeddf44e445d3c1e"
        `);
    await queryRunner.query(`
            DROP TABLE "checkout_override"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limit"
        `);
    await queryRunner.query(`
            DROP TABLE "property_photo"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e3b0acbd3bd6bd760cb8e0af3a"
        `);
    await queryRunner.query(`
            DROP TABLE "link_code"
        `);
    await queryRunner.query(`
            DROP TABLE "app_clear_result"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1acbda9daaf4f7f521c6484e43"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a0d99a3ee60ee13030cf0c5056"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_17197bbdfe82591a78ec9a0356"
        `);
    await queryRunner.query(`
            DROP TABLE "run_device"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5f23e0e185cd7c8aa59e87d230"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_70979582f0a376628c60b8f8f7"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8e73d3e0c5acef8cf20c54197d"
        `);
    await queryRunner.query(`
            DROP TABLE "checkout_run"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f69da954f9aad799bdc18dc494"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4457e516ca6b85bf1fc818eeed"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4fb7dc3b8c6b7353cf0da763c1"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e559b975cc85a84beaca33ab9c"
        `);
    await queryRunner.query(`
            DROP TABLE "reservation"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b146b5eec3ed41324be0f20a3a"
        `);
    await queryRunner.query(`
            DROP TABLE "device"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2223e981900a413ce4ce6386f9"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6ca92e2ba2f0754bcebefb1e07"
        `);
    await queryRunner.query(`
            DROP TABLE "session"
        `);
    await queryRunner.query(`
            DROP TABLE "magic_link_token"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c825528e3fc9650402943ba180"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f586506651b2122a8ebf176032"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fa74ff65b57443892646561764"
        `);
    await queryRunner.query(`
            DROP TABLE "alert"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ac1caacada5ebab9e3f3e424d2"
        `);
    await queryRunner.query(`
            DROP TABLE "property"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_21cde4c13252d6be366b517aeb"
        `);
    await queryRunner.query(`
            DROP TABLE "connection"
        `);
    await queryRunner.query(`
            DROP TABLE "host"
        `);
  }
}
