import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/Icon';
import {IconBadge} from '../../../components/IconBadge';
import type {Tone} from '../../../themes/Theme';

interface FooterMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function FooterMessage({
  icon,
  tone,
  title,
  message,
}: FooterMessageProps): ReactElement {
  return (
    <>
      <IconBadge name={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText weight="semiBold" tone={tone === 'warning' ? tone : undefined}>
          {title}
        </AppText>
        <AppText size="small" tone="neutral">
          {message}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
