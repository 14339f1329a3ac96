import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../api/errors.js';
import { useApiQuery } from '../api/hooks.js';
import { Banner } from '../components/Banner.js';
import { Button } from '../components/Button.js';
import { DiscardGuard } from '../components/DiscardGuard.js';
import { Header } from '../components/Header.js';
import { QueryView } from '../components/QueryView.js';
import { Screen, ScrollBody } from '../components/Screen.js';
import { useOnline } from '../session/context.js';

function Outcome({ editor: { error, hasCaughtUp, catchUp } }) {
  const { t } = useTranslation();
  if (error?.code === 'conflict') {
    return <Banner inset message={t('editing.conflict')} action={{ label: t('editing.catchUp'), onPress: catchUp }} />;
  }
  if (error) {
    const message = t(`editing.reasons.${error.details?.reason}`, describeError(t, error));
    return <Banner inset kind="error" icon="alert-circle-outline" message={message} />;
  }
  return hasCaughtUp && <Banner inset kind="info" icon="sync" message={t('editing.caughtUp')} />;
}

/** The screen around the fields of a `useEditor` form. `onSaved({id})` leaves it. */
export function EditorScreen({ title, editor, onSaved, children }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { isDirty } = useFormState({ control: editor.form.control });
  const { saved } = editor;
  // Only after the render that lifts the guard.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave(saved);
  }, [saved]);

  return (
    <Screen
      header={
        <Header title={title}>
          <Button
            kind="plain"
            label={t('common.save')}
            busy={editor.isSaving}
            disabled={!online || Boolean(saved)}
            onPress={editor.submit}
          />
        </Header>
      }
    >
      <Outcome editor={editor} />
      <ScrollBody>{children}</ScrollBody>
      <DiscardGuard unsaved={isDirty && !saved} />
    </Screen>
  );
}

/** Loads an item once for `children(item)`. Loading it again could take the form away, with what was typed. */
export function ItemToEdit({ title, load, id, children }) {
  const query = useApiQuery(['editing'], load, id, { staleTime: 'static', gcTime: 0 });
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} />
    </Screen>
  );
}
