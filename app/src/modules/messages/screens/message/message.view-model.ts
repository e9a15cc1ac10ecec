import { zodResolver } from '@hookform/resolvers/zod';
import { fillPlaceholders, type Booking } from '@landau/contract';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { showToast } from '../../../../shared/components';
import { useService, useStack, useSubmit } from '../../../../shared/hooks';
import { selectUser } from '../../../account/store/account.slice';
import { usePhone } from '../../../account/use-phone.hook';
import { useDrive } from '../../../directions/hooks/use-drive.hook';
import { targetPlace } from '../../../directions/target-place';
import {
  asksForEta,
  FILL_IN_ETA,
  messageDraft,
  placeholderValues,
} from '../../message-draft';
import { Texting } from '../../services/texting.service';
import { selectTemplates } from '../../store/templates.slice';

const TOASTS = {
  logged: { text: 'Opened in Messages' },
  openedUnlogged: {
    text: 'Opened in Messages, but not logged. Free some space on this phone',
    failed: true,
  },
};

export function useMessage(trip: Booking) {
  const texting = useService(Texting);
  const { goBack } = useStack();
  const { phone } = usePhone(trip.passengerPhone);
  const { fullName } = useSelector(selectUser);
  const templates = useSelector(selectTemplates).map(({ body }) => body);
  const [chosen, setChosen] = useState('');
  const [toCopy, setToCopy] = useState<string | null>(null);
  const [opened, setOpened] = useState(false);

  const { route } = useDrive(
    trip.id,
    targetPlace(trip),
    templates.some(asksForEta),
  );
  const values = placeholderValues(trip, fullName, route?.durationS);
  const fill = (template: string): string => fillPlaceholders(template, values);

  // The text follows the ETA and the trip until the driver edits it.
  const form = useForm({
    resolver: zodResolver(messageDraft(values)),
    values: { body: fill(chosen) },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const typed = useWatch({ control: form.control, name: 'body' });

  const sending = useSubmit(form, async ({ body }) => {
    const outcome = phone && (await texting.compose(trip, phone, body));
    if (!outcome || outcome === 'cannotText') return setToCopy(body);
    showToast(TOASTS[outcome]);
    setOpened(true);
  });

  // After the render that lifts the guard on typed text.
  useEffect(() => {
    if (opened) goBack();
  }, [opened, goBack]);

  function etaHint(): string | undefined {
    if (!route) return asksForEta(typed) ? FILL_IN_ETA : undefined;
    return route.estimated && asksForEta(chosen)
      ? 'The ETA is an estimate, from distance alone'
      : undefined;
  }

  return {
    control: form.control,
    hint: etaHint(),
    edited: !opened && typed.trim() !== '' && typed !== fill(chosen),
    picker: {
      templates,
      chosen,
      fill,
      onChoose(template: string): void {
        setChosen(template);
        form.reset(
          { body: fill(template) },
          { keepDirtyValues: false, keepDirty: false },
        );
      },
    },
    sending: { ...sending, busy: sending.busy || opened },
    toCopy,
    closeCopy: (): void => setToCopy(null),
  };
}
