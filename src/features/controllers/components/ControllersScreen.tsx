import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useLive } from '@/features/live/hooks/useLive';
import { LocationPage } from '@/features/locations/components/LocationPage';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderAction } from '@/shared/components/HeaderAction';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SplitView } from '@/shared/components/SplitView';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';
import type { Controller, ControllerWithKey } from '@watthall/core/controllers/schemas';

import { useControllerStatus } from '../hooks/useControllerStatus';
import { NEW_CONTROLLER_ID } from '../services/controllerRoutes';
import { AddControllerSheet } from './AddControllerSheet';
import { ControllerCards } from './ControllerCards';
import { KeyCard } from './KeyCard';

function ControllerRow({ controller, selected }: { controller: Controller; selected: boolean }) {
  const { selectItem } = useSelection();
  const { tone, label, lastSeenText } = useControllerStatus(controller);
  const { name, serial } = controller;
  return (
    <ListRow
      icon="hardware-chip"
      tone={tone}
      title={name}
      subtitle={name === serial ? lastSeenText : `${serial} · ${lastSeenText}`}
      trailing={<Badge tone={tone} label={label} />}
      selected={selected}
      onPress={() => selectItem(controller.id)}
    />
  );
}

export function ControllersScreen() {
  const { t } = useTranslation('controllers');
  const { isWide } = useLayout();
  const { canAdminister, isOffline } = usePermissions();
  const location = useCurrentLocation();
  const { controllers } = useLive();
  const { selectedId, replaceSelection } = useSelection();
  // Keys live only in this state: the server stores a hash, and the offline cache must not hold them.
  const [issuedKeys, setIssuedKeys] = useState<Partial<Record<string, ControllerWithKey>>>({});
  const [issuedKeyCount, setIssuedKeyCount] = useState(0);

  const isAdding = selectedId === NEW_CONTROLLER_ID;
  const detailId = selectedId === null || isAdding ? controllers[0]?.id : selectedId;
  const addButtonProps = {
    icon: 'add',
    variant: 'primary',
    label: t('add'),
    disabled: isOffline,
    onPress: () => replaceSelection(NEW_CONTROLLER_ID),
  } as const;

  function showKey(controller: ControllerWithKey) {
    setIssuedKeys({ ...issuedKeys, [controller.id]: controller });
    setIssuedKeyCount(issuedKeyCount + 1);
    replaceSelection(controller.id);
  }

  function renderDetail(id: string) {
    const controllerWithKey = issuedKeys[id];
    return (
      <>
        {controllerWithKey && (
          <KeyCard
            controller={controllerWithKey}
            onDismiss={() => setIssuedKeys({ ...issuedKeys, [id]: undefined })}
          />
        )}
        <ControllerCards key={id} controllerId={id} onKeyIssued={showKey} />
      </>
    );
  }

  const list = (
    <ListCard
      title={t('title')}
      data={controllers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ControllerRow controller={item} selected={isWide && item.id === detailId} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="hardware-chip"
          title={t('empty.title')}
          message={t(canAdminister ? 'empty.message' : 'empty.askAdmin')}
          action={canAdminister && <Button {...addButtonProps} />}
        />
      }
    />
  );

  return (
    <LocationPage
      scroll={false}
      onBack={() => openLocation(location.id)}
      actions={canAdminister && controllers.length > 0 && <HeaderAction {...addButtonProps} />}
    >
      {detailId ? (
        <SplitView
          // Remounting scrolls a newly issued key into view.
          key={issuedKeyCount}
          list={list}
          listWidth="34%"
          detail={renderDetail(detailId)}
        />
      ) : (
        list
      )}
      {isAdding && canAdminister && (
        <AddControllerSheet onKeyIssued={showKey} onClose={() => replaceSelection(null)} />
      )}
    </LocationPage>
  );
}
