// The next thing that the event's set-up lacks, with the action that adds it.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useMembership } from '../../context/ActiveEventContext';
import {
  findNextSetupStep,
  type SetupStep,
} from '../../helpers/organizer/eventSetup';
import { useEventClock } from '../../hooks/useEventClock';
import { formatLocalizedDate } from '../../i18n/formats';
import type { EventSummary } from '../../services/api/types';

export function SetupNotice({ summary }: { summary: EventSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event } = useMembership();
  const nextStep = findNextSetupStep(event, summary, useEventClock().today);
  if (nextStep === null) {
    return null;
  }

  function openStep(step: SetupStep): void {
    switch (step.name) {
      case 'stops':
        return navigation.navigate('StopForm');
      case 'vehicles':
        return navigation.navigate('VehicleForm');
      case 'drivers':
        return navigation.navigate('InviteParticipant', { role: 'driver' });
      case 'riders':
        return navigation.navigate('EventForm', { eventId: event.id });
      case 'serviceHours':
        return navigation.navigate('ServiceDayForm');
      case 'serviceDay':
        return navigation.navigate('ServiceDayForm', { date: step.date });
    }
  }

  return (
    <Notice
      tone={nextStep.name === 'serviceHours' ? 'info' : 'warning'}
      message={
        nextStep.name === 'serviceDay'
          ? t('organizer.nextStep.serviceDay', {
              date: formatLocalizedDate(nextStep.date),
            })
          : t(`organizer.nextStep.${nextStep.name}`)
      }
      action={{
        label: t(
          nextStep.name === 'riders'
            ? 'organizer.nextStep.invite'
            : 'organizer.nextStep.add',
        ),
        onPress: () => openStep(nextStep),
      }}
    />
  );
}
