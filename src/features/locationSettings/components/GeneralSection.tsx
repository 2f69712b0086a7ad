import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { LocationFields } from '@/features/locations/components/LocationFields';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { getLocationFormValues } from '@/features/locations/services/locationForm';
import { MISSING_VALUE } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';
import { useVersionedForm } from '@/lib/forms/useVersionedForm';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { NumberField } from '@/shared/components/NumberField';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { locationFormSchema } from '@watthall/core/locations/schemas';

import { useUpdateLocation } from '../hooks/useLocationSettings';
import { FormCard } from './FormCard';

function GeneralForm() {
  const { t } = useTranslation('locationSettings');
  const isOffline = useIsOffline();
  const location = useCurrentLocation();
  const update = useUpdateLocation(location.id);
  const measurements: Record<'floorAreaM2' | 'outdoorCo2Ppm', number | null> = {
    floorAreaM2: location.floorAreaM2,
    outdoorCo2Ppm: location.outdoorCo2Ppm,
  };
  const form = useVersionedForm({
    schema: locationFormSchema,
    latest: {
      values: { ...getLocationFormValues(location), ...measurements },
      version: location.version,
    },
    saveRecord: update.mutateAsync,
  });

  return (
    <FormCard title={t('sections.general')} form={form}>
      <LocationFields form={form} disabled={isOffline} />
      {form.values.timeZone !== location.timeZone && (
        <Notice tone="warning">{t('general.timeZoneWarning')}</Notice>
      )}
      <Columns>
        <NumberField
          label={t('general.floorArea')}
          hint={t('general.floorAreaHint')}
          unit="m²"
          disabled={isOffline}
          {...form.getFieldProps('floorAreaM2')}
        />
        <NumberField
          label={t('general.outdoorCo2')}
          hint={t('general.outdoorCo2Hint')}
          unit="ppm"
          disabled={isOffline}
          {...form.getFieldProps('outdoorCo2Ppm')}
        />
      </Columns>
    </FormCard>
  );
}

function GeneralSummary() {
  const { t } = useTranslation(['locationSettings', 'locations']);
  const { formatDecimalInput, formatQuantity } = useFormatters();
  const location = useCurrentLocation();
  return (
    <Card title={t('sections.general')}>
      <View>
        <ListRow title={t('locations:fields.name')} subtitle={location.name} />
        <ListRow
          title={t('locations:fields.address')}
          subtitle={location.address || MISSING_VALUE}
        />
        <ListRow
          title={t('locations:fields.latitude')}
          subtitle={formatDecimalInput(location.lat)}
        />
        <ListRow
          title={t('locations:fields.longitude')}
          subtitle={formatDecimalInput(location.lng)}
        />
        <ListRow title={t('locations:fields.timeZone')} subtitle={location.timeZone} />
        <ListRow
          title={t('general.floorArea')}
          subtitle={formatQuantity(location.floorAreaM2, 'm²')}
        />
        <ListRow
          title={t('general.outdoorCo2')}
          subtitle={formatQuantity(location.outdoorCo2Ppm, 'ppm')}
        />
      </View>
    </Card>
  );
}

export function GeneralSection() {
  const { canOperate } = usePermissions();
  return canOperate ? <GeneralForm /> : <GeneralSummary />;
}
