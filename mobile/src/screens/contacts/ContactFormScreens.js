import { contactChangesSchema } from '@inro/rules/contacts.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { fetchContact, saveContact } from '../../api/contacts.js';
import { SectionTitle } from '../../components/Card.js';
import { FormField } from '../../components/Field.js';
import { goBack } from '../../components/Header.js';
import { EditorScreen, ItemToEdit } from '../../editing/EditorScreen.js';
import { useEditor } from '../../editing/useEditor.js';
import { BusinessCardField } from './BusinessCardField.js';
import { EmailFields, NumberFields } from './EntryFields.js';

const BLANK = {
  name: '',
  reading: '',
  company: '',
  department: '',
  title: '',
  numbers: [],
  emails: [],
  notes: '',
  cardImageRef: null,
};

const toValues = (contact) => Object.fromEntries(Object.keys(BLANK).map((name) => [name, contact[name]]));

function ContactForm({ title, contact, onSaved }) {
  const { t } = useTranslation();
  const editor = useEditor({
    item: contact,
    toValues,
    schema: contactChangesSchema,
    load: fetchContact,
    save: saveContact,
    queryKey: ['contacts'],
  });
  const { control } = editor.form;
  const text = (name, props) => (
    <FormField control={control} name={name} label={t(`contacts.${name}`)} invalid={t('editing.tooLong')} {...props} />
  );
  return (
    <EditorScreen title={title} editor={editor} onSaved={onSaved}>
      {text('name', { invalid: t('contacts.nameRequired'), autoCapitalize: 'words', maxLength: 200 })}
      {text('reading', { autoCorrect: false })}
      {text('company', { autoCapitalize: 'words' })}
      {text('department')}
      {text('title')}
      <SectionTitle>{t('contacts.reach')}</SectionTitle>
      <NumberFields control={control} />
      <EmailFields control={control} />
      <SectionTitle>{t('contacts.cardAndNotes')}</SectionTitle>
      <BusinessCardField control={control} version={contact.version} />
      {text('notes', { multiline: true })}
    </EditorScreen>
  );
}

export function NewContactScreen() {
  const { t } = useTranslation();
  return (
    <ContactForm
      title={t('contacts.newContact')}
      contact={BLANK}
      onSaved={({ id }) => router.replace(`/contacts/${id}`)}
    />
  );
}

export function EditContactScreen() {
  const { t } = useTranslation();
  const title = t('contacts.editContact');
  return (
    <ItemToEdit title={title} load={fetchContact} id={useLocalSearchParams().contactId}>
      {(contact) => <ContactForm title={title} contact={contact} onSaved={goBack} />}
    </ItemToEdit>
  );
}
