import {useField} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GuestScreenApp} from '../../../api/generated';
import {Banner} from '../../../components/phone/Banner';
import {ListRow} from '../../../components/phone/ListRow';
import {Section} from '../../../components/phone/Section';
import {SwitchRow} from '../../../components/phone/SwitchRow';

export function AppSwitches({apps}: {apps: GuestScreenApp[]}): ReactElement {
  const {t} = useTranslation('setup');
  const [{value: hiddenPackageNames}, , {setValue}] =
    useField<string[]>('hiddenPackageNames');
  const unclearedLabels = apps
    .filter(app => !app.isCleared)
    .map(app => app.label);

  if (apps.length === 0) {
    return (
      <Section>
        <ListRow
          icon="apps"
          title={t('apps.emptyTitle')}
          subtitle={t('apps.emptyMessage')}
        />
      </Section>
    );
  }
  return (
    <>
      {unclearedLabels.length > 0 && (
        <Banner
          tone="warning"
          message={t('apps.uncleared', {
            count: unclearedLabels.length,
            apps: unclearedLabels.join(', '),
          })}
        />
      )}
      <Section>
        {apps.map(({packageName, label, isCleared}) => (
          <SwitchRow
            key={packageName}
            title={label}
            subtitle={isCleared ? undefined : t('apps.notCleared')}
            value={!hiddenPackageNames.includes(packageName)}
            onChange={isShown =>
              setValue(
                isShown
                  ? hiddenPackageNames.filter(name => name !== packageName)
                  : [...hiddenPackageNames, packageName],
              )
            }
          />
        ))}
      </Section>
    </>
  );
}
