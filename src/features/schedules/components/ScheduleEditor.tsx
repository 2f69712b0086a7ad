import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EditorFooter } from '@/features/automation/components/EditorFooter';
import { EditorHeader } from '@/features/automation/components/EditorHeader';
import { SaveButton } from '@/features/automation/components/SaveButton';
import { SyncBadge, SyncErrorNotice } from '@/features/automation/components/SyncStatus';
import { useConfirmedDeletion } from '@/features/automation/hooks/useConfirmedDeletion';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { queryKeys } from '@/lib/queryKeys';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { CopyDaySheet } from '@/shared/components/CopyDaySheet';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { SaveNotice } from '@/shared/components/SaveNotice';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';
import {
  copyDaySlots,
  createSlotsFromHours,
  suggestTimeRange,
} from '@watthall/core/schedules/editing';
import type { Schedule, Slot } from '@watthall/core/schedules/schemas';

import { useScheduleForm } from '../hooks/useScheduleForm';
import { deleteSchedule } from '../services/schedules.service';
import { OptionsSummary } from './OptionsSummary';
import { NameAndTargetFields, OptionFields } from './ScheduleFields';
import { SlotSheet } from './SlotSheet';
import { TargetBadges } from './TargetBadges';
import { Week } from './Week';

const MONDAY = 1;
/** In a narrower window, the target badges get a row of their own. */
const INLINE_BADGES_MIN_WIDTH = 1200;

/** Edits `schedule`, or creates a schedule when it is undefined. */
export function ScheduleEditor({ schedule }: { schedule?: Schedule }) {
  const { t } = useTranslation(['schedules', 'automation', 'common']);
  const { hours } = useCurrentLocation();
  const { isPhone, isWide } = useLayout();
  const { selectItem } = useSelection();
  const hasInlineBadges = useWindowDimensions().width >= INLINE_BADGES_MIN_WIDTH;
  const [editedSlot, setEditedSlot] = useState<Slot | null>(null);
  const { form, input, allowsLevel, overlaps, findOverlaps } = useScheduleForm(schedule, {
    isSheetOpen: editedSlot !== null,
  });
  const { confirmDeletion, isDeleting } = useConfirmedDeletion({
    message: t('deleteMessage'),
    queryKey: queryKeys.schedules.all,
    deleteRecord: deleteSchedule,
  });
  const [showsSettings, setShowsSettings] = useState(false);
  const [copiedWeekday, setCopiedWeekday] = useState<number | null>(null);

  const disabled = useIsOffline() || form.isSubmitting;
  const { slots, targetIds } = form.values;
  const hasUnsupportedLevel = !allowsLevel && slots.some(({ action }) => action === 'setLevel');
  const isSaveBlocked = overlaps.length > 0 || hasUnsupportedLevel;
  const openHoursSlots = createSlotsFromHours(hours);
  const setSlots = (newSlots: Slot[]) => form.setValues({ slots: newSlots });
  const optionFields = (
    <OptionFields form={form} disabled={disabled} hasSweep={input.sweepMin !== null} />
  );

  const hasSettingsError = Boolean(
    form.errors.name ?? form.errors.targetIds ?? form.errors.sweepMin,
  );
  if (hasSettingsError && !showsSettings) setShowsSettings(true);

  function addSlot(weekday: number, range = suggestTimeRange(slots, hours, weekday)) {
    setEditedSlot({ weekday, ...range, action: 'on' });
  }

  return (
    <Card style={styles.card}>
      <EditorHeader
        title={schedule?.name ?? t('add')}
        badges={schedule && hasInlineBadges && <TargetBadges targetIds={targetIds} />}
        actions={
          <>
            {schedule && (
              <IconButton
                icon={showsSettings ? 'chevron-up' : 'options-outline'}
                label={t(showsSettings ? 'hideSettings' : 'showSettings')}
                onPress={() => setShowsSettings(!showsSettings)}
              />
            )}
            {!isPhone && (
              <Button
                icon="add"
                label={t('slot.add')}
                disabled={disabled}
                onPress={() => addSlot(MONDAY)}
              />
            )}
            {!schedule && !isPhone && (
              <Button label={t('common:actions.cancel')} onPress={() => selectItem(null)} />
            )}
            <SaveButton form={form} disabled={isSaveBlocked} />
          </>
        }
      />
      {!hasInlineBadges && targetIds.length > 0 && (
        <Row>
          <TargetBadges targetIds={targetIds} />
          {schedule && !isWide && !form.isDirty && <SyncBadge {...schedule} />}
          {overlaps.length > 0 && (
            <Badge
              tone="danger"
              icon="alert-circle"
              label={t('overlap.count', { count: overlaps.length })}
            />
          )}
        </Row>
      )}
      <SaveNotice form={form} />
      {hasUnsupportedLevel && <Notice tone="danger">{t('automation:noLevels')}</Notice>}
      <SyncErrorNotice syncStatus={schedule?.syncStatus} />
      {!schedule && <NameAndTargetFields form={form} disabled={disabled} />}
      {schedule && showsSettings && (
        <>
          <NameAndTargetFields form={form} disabled={disabled} />
          {optionFields}
          <Row>
            <Button
              icon="trash-outline"
              label={t('delete')}
              loading={isDeleting}
              disabled={disabled}
              onPress={() => confirmDeletion(schedule)}
            />
          </Row>
        </>
      )}
      {slots.length === 0 && (
        <Notice
          tone={form.errors.slots ? 'danger' : 'info'}
          action={
            openHoursSlots.length > 0 && !disabled
              ? { label: t('startFromHours'), onPress: () => setSlots(openHoursSlots) }
              : undefined
          }
        >
          {t('noSlots')}
        </Notice>
      )}
      {slots.length > 0 && form.errors.slots ? (
        <Notice tone="danger">{t('slotsError', { error: form.errors.slots })}</Notice>
      ) : null}
      <Week
        slots={slots}
        overlaps={overlaps}
        showsOverlapsFirst={!schedule || showsSettings}
        actions={{
          disabled,
          onAddSlot: addSlot,
          onEditSlot: setEditedSlot,
          onCopyDay: setCopiedWeekday,
        }}
      />
      {schedule ? <OptionsSummary schedule={input} /> : optionFields}
      <EditorFooter form={form} label={t('save')} disabled={isSaveBlocked} />
      {editedSlot && (
        <SlotSheet
          slot={editedSlot}
          slots={slots}
          allowsLevel={allowsLevel}
          findOverlaps={findOverlaps}
          onChange={setSlots}
          onClose={() => setEditedSlot(null)}
        />
      )}
      {copiedWeekday !== null && (
        <CopyDaySheet
          sourceWeekday={copiedWeekday}
          onCopy={(weekdays) => setSlots(copyDaySlots(slots, copiedWeekday, weekdays))}
          onClose={() => setCopiedWeekday(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
