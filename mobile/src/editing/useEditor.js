import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../api/hooks.js';

function changedFields(before, after, together) {
  const differs = (name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]);
  const isChanged = ([name]) => differs(name) || (together.includes(name) && together.some(differs));
  return Object.fromEntries(Object.entries(after).filter(isChanged));
}

/**
 * A form for an item on a connector: a new one if `item` has no id. Of an existing item it checks and saves only
 * the fields that changed (those in `together` as one), at the version that the person started from.
 * After a conflict, `catchUp` loads the other change and lays what was typed over it.
 */
export function useEditor({ item: opened, toValues, schema, together = [], load, save, queryKey }) {
  const [item, setItem] = useState(opened);
  const changesIn = (values) => (item.id ? changedFields(toValues(item), values, together) : values);
  const form = useForm({
    defaultValues: toValues(item),
    resolver: (values, ...rest) => zodResolver(schema)(changesIn(values), ...rest),
  });
  // Saving nothing would still send every guest an update.
  const saveChanges = async (http, changes) =>
    Object.keys(changes).length > 0 ? save(http, { ...changes, id: item.id, version: item.version }) : item;
  const saving = useApiMutation(saveChanges, { invalidates: [queryKey] });
  const loading = useApiMutation(load, {
    onSuccess(latest) {
      const typed = changesIn(form.getValues());
      form.reset(toValues(latest));
      form.reset({ ...toValues(latest), ...typed }, { keepDefaultValues: true });
      setItem(latest);
      saving.reset();
    },
  });

  return {
    form,
    saved: saving.data,
    isSaving: saving.isPending,
    error: loading.error ?? saving.error,
    hasCaughtUp: loading.isSuccess,
    catchUp: () => loading.mutate(item.id),
    submit: form.handleSubmit((changes) => {
      loading.reset();
      saving.mutate(changes);
    }),
  };
}
