import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  linkDevice,
  type Connection,
  type LinkPreview,
  type LinkRequest,
} from '../../../api/generated';
import {zLinkRequest} from '../../../api/generated/zod.gen';
import {Banner} from '../../../components/phone/Banner';
import {Button} from '../../../components/phone/Button';
import {FormScreen} from '../../../components/phone/FormScreen';
import {PinField} from '../../../components/phone/PinField';
import {Sheet} from '../../../components/phone/Sheet';
import {TextField} from '../../../components/phone/TextField';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useDependencies, useToast} from '../../../hooks/phone/usePhoneRuntime';
import {useZodForm} from '../../../hooks/phone/useZodForm';
import {
  openProperty,
  type PhoneNavigation,
} from '../../../navigation/PhoneRoutes';
import {generateAdminPin} from '../../../services/phone/AdminPin';
import {ClearingNotice} from './ClearingNotice';
import {CodeScanner} from './CodeScanner';
import {ConnectionField} from './ConnectionField';
import {FoundDevice} from './FoundDevice';
import {getLinkCodeProblem} from './linkCode';
import {PropertyField} from './PropertyField';
import {useLinkPreview} from './useLinkPreview';
import {useLinkTarget} from './useLinkTarget';

interface LinkFormProps {
  initialPreview: LinkPreview;
  connections: Connection[];
  initialPropertyId: string | undefined;
}

export function LinkForm({
  initialPreview,
  connections,
  initialPropertyId,
}: LinkFormProps): ReactElement {
  const {t} = useTranslation('setup');
  const navigation = useNavigation<PhoneNavigation>();
  const showToast = useToast();
  const {getRandomBytes} = useDependencies();
  // A new code replaces an expired one here, so that the form keeps its values.
  const [preview, setPreview] = useState(initialPreview);
  const [isScanning, setIsScanning] = useState(false);
  const [initialPin] = useState(() => generateAdminPin(getRandomBytes));
  const target = useLinkTarget(connections, initialPropertyId);
  const {code} = preview;
  const propertyId = target.property?.id;
  const propertyPreview = useLinkPreview({code, propertyId});

  const link = useCommand((client, body: LinkRequest) =>
    linkDevice({client, body}),
  );
  const form = useZodForm({
    initialValues: {roomLabel: '', adminPin: initialPin},
    schema: zLinkRequest,
    toRequest: ({roomLabel, adminPin}) => ({
      code,
      propertyId,
      roomLabel: roomLabel.trim() || null,
      adminPin,
    }),
    async onSubmit(request) {
      await link.mutateAsync(request);
      showToast(t('link.done'));
      openProperty(navigation, request.propertyId);
    },
  });
  const problem =
    getLinkCodeProblem(link.error) ?? getLinkCodeProblem(propertyPreview.error);

  // The property is not a formik value, so its error is out of date after a selection.
  const {validateForm} = form.formik;
  useEffect(() => {
    void validateForm();
  }, [propertyId, validateForm]);

  const footer = problem ? (
    <>
      <Banner tone="error" message={t(`errors.${problem}`)} />
      <Button
        label={t('link.scanAgain')}
        icon="qrcode-scan"
        onPress={() => setIsScanning(true)}
      />
    </>
  ) : (
    <>
      {/* Beside the button, so that no scrolling hides it. */}
      {target.property && (
        <ClearingNotice query={propertyPreview} property={target.property} />
      )}
      {link.isError && form.submitError && (
        <Banner tone="error" message={form.submitError} />
      )}
      <Button
        label={t('link.submit')}
        isLoading={form.formik.isSubmitting || propertyPreview.isLoading}
        onPress={form.submit}
      />
    </>
  );

  return (
    <FormScreen
      title={t('link.title')}
      exit="close"
      form={form}
      footer={footer}>
      <FoundDevice
        preview={preview}
        isExpired={problem === 'linkCodeExpired'}
      />
      <ConnectionField connections={connections} target={target} />
      <PropertyField target={target} />
      <TextField
        name="roomLabel"
        label={t('link.roomLabel')}
        placeholder={t('link.roomLabelExample')}
        counterLimit={zLinkRequest.shape.roomLabel.unwrap().unwrap().maxLength!}
      />
      <PinField hint={t('link.pinHint')} />
      {isScanning && (
        <Sheet title={t('scan.title')} onClose={() => setIsScanning(false)}>
          <CodeScanner
            onDeviceFound={newPreview => {
              link.reset();
              setPreview(newPreview);
              setIsScanning(false);
            }}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}
