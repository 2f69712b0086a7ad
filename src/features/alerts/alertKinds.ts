import type { LocationTab } from '@/features/locations/services/locationRoutes';
import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components/Icon';
import type { AlertKind } from '@watthall/core/alerts/schemas';

interface AlertKindDefinition {
  icon: IconName;
  tone: Tone;
  /** The tab that shows the alert's subject. */
  subjectTab: LocationTab;
}

export const ALERT_KIND_DEFINITIONS: Record<AlertKind, AlertKindDefinition> = {
  ruleFired: { icon: 'git-branch', tone: 'info', subjectTab: 'rules' },
  writeFailed: { icon: 'alert-circle', tone: 'danger', subjectTab: 'devices' },
  controllerOffline: { icon: 'cloud-offline', tone: 'warning', subjectTab: 'controllers' },
};
