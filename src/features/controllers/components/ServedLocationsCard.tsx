import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openLocation } from '@/features/locations/services/locationRoutes';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import type { ControllerDetail } from '@watthall/core/controllers/schemas';

export function ServedLocationsCard({ controller }: { controller: ControllerDetail }) {
  const { t } = useTranslation('controllers');
  const countUnits = (locationId: string) =>
    controller.units.filter((unit) => unit.locationId === locationId).length;
  return (
    <Card title={t('servedLocations')}>
      <View>
        {controller.locations.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="business"
            tone="success"
            title={name}
            subtitle={t('units.total', { count: countUnits(id) })}
            trailing={<Icon name="chevron-forward" size={16} />}
            onPress={() => openLocation(id)}
          />
        ))}
      </View>
    </Card>
  );
}
