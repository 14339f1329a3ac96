import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEvent, respondToEvent } from '../../api/calendar.js';
import { useApiMutation } from '../../api/hooks.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { goBack } from '../../components/Header.js';
import { Sheet, SheetAction } from '../../components/Sheet.js';
import { useToast } from '../../components/Toast.js';

const SCOPE_ICONS = { one: 'calendar-outline', all: 'calendar-multiple' };

function ScopeSheet({ title, destructive, onChoose, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} hint={t('calendar.scopeHint')} onClose={onClose}>
      {Object.entries(SCOPE_ICONS).map(([scope, icon]) => (
        <SheetAction
          key={scope}
          icon={icon}
          destructive={destructive}
          label={t(`calendar.scopes.${scope}`)}
          onPress={() => {
            onClose();
            onChoose(scope);
          }}
        />
      ))}
    </Sheet>
  );
}

/** Editing, deleting and answering. For a series, `sheet` first asks whether this event is meant, or all. */
export function useEventActions(event) {
  const { t } = useTranslation();
  const toast = useToast();
  const [question, setQuestion] = useState(null);
  const changing = useApiMutation(
    (http, { send, ...input }) => send(http, { id: event.id, version: event.version, ...input }),
    {
      invalidates: [['calendar']],
    },
  );
  const isSeries = event?.repeat !== 'none';
  const onClose = () => setQuestion(null);
  const ask = (asked) => (isSeries || asked.destructive ? setQuestion(asked) : asked.onChoose('all'));

  function onDeleted() {
    toast({ icon: 'trash-can-outline', message: t('calendar.deleted') });
    goBack();
  }

  return {
    isBusy: changing.isPending,
    error: changing.error,
    edit: () =>
      ask({
        title: t('calendar.editEvent'),
        onChoose: (scope) => router.push({ pathname: '/calendar/edit', params: { eventId: event.id, scope } }),
      }),
    respond: (response) =>
      ask({
        title: t(`calendar.answers.${response}`),
        onChoose: (scope) => changing.mutate({ send: respondToEvent, response, scope }),
      }),
    remove: () =>
      ask({
        title: t('calendar.deleteQuestion'),
        destructive: true,
        onChoose: (scope) => changing.mutate({ send: deleteEvent, scope }, { onSuccess: onDeleted }),
      }),
    sheet:
      question &&
      (isSeries ? (
        <ScopeSheet {...question} onClose={onClose} />
      ) : (
        <ConfirmSheet
          title={question.title}
          hint={event.title}
          action={t('common.delete')}
          onConfirm={() => question.onChoose('all')}
          onClose={onClose}
        />
      )),
  };
}
