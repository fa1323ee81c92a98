import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/phone/Button';
import {Section} from '../../../components/phone/Section';
import {useDependencies, useToast} from '../../../hooks/phone/usePhoneRuntime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

export function WebhookSection({
  help,
  url,
}: {
  help: string;
  url: string;
}): ReactElement {
  const {t} = useTranslation('setup');
  const styles = useStyles(createStyles);
  const {copyText} = useDependencies();
  const showToast = useToast();

  return (
    <Section title={t('webhook.title')}>
      <View style={styles.content}>
        <AppText size="small" tone="neutral">
          {help}
        </AppText>
        <View style={styles.url}>
          <AppText size="small" weight="medium" selectable>
            {url}
          </AppText>
        </View>
        <Button
          label={t('webhook.copy')}
          icon="content-copy"
          variant="secondary"
          isCompact
          onPress={() => {
            copyText(url);
            showToast(t('webhook.copied'));
          }}
        />
      </View>
    </Section>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    content: {gap: spacing.md, padding: spacing.lg},
    url: {
      padding: spacing.md,
      backgroundColor: colors.tones.accent.fill,
      borderRadius: radii.md,
    },
  });
