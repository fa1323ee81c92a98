import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {SectionTitle} from '../../../components/phone/Section';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {PropertyItem} from './PropertyItem';
import type {PropertyRow} from './propertyRows';

/** A hotel's name and rooms are separate rows, for virtualization, that are drawn as one card. */
export function PropertyListRow({row}: {row: PropertyRow}): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  switch (row.type) {
    case 'section':
      return <SectionTitle title={t(`properties.${row.name}`)} />;
    case 'group':
      return (
        <Card style={[styles.group, styles.openBottom]}>
          <Icon name="office-building" size={18} tone="accent" />
          <AppText
            accessibilityRole="header"
            size="small"
            weight="semiBold"
            tone="accent"
            numberOfLines={2}
            style={styles.groupName}>
            {row.name}
          </AppText>
        </Card>
      );
    case 'property':
      return (
        <Card
          style={[
            styles.card,
            row.property.groupName !== null && styles.openTop,
            row.endsCard ? styles.lastCard : styles.openBottom,
          ]}>
          <PropertyItem property={row.property} />
        </Card>
      );
  }
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    groupName: {flex: 1},
    card: {overflow: 'hidden'},
    lastCard: {marginBottom: spacing.md},
    openTop: {borderTopLeftRadius: 0, borderTopRightRadius: 0},
    openBottom: {
      borderBottomWidth: 0,
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
    },
  });
