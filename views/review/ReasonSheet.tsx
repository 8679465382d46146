// Asks for the reason of a rejection or takedown. Typed text is kept on the phone until the caller removes it.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextField } from '../../components/TextField';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { i18n } from '../../locales/i18n';
import { getReasonDraft, setReasonDraft } from '../../stores/reasonDraftStore';
import { createTextSchema } from '../../utils/formSchemas';

const reasonSchema = z.object({
  reason: z
    .string()
    .refine(
      (text) => text.trim() !== '',
      () => ({ message: i18n.t('review:reasonRequired') }),
    )
    .pipe(createTextSchema(MAX_MESSAGE_LENGTH)),
});

type Suggestion = 'photos' | 'experience' | 'quality' | 'unsafe' | 'offTopic';

interface ReasonSheetProps {
  draftKey: string;
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Common reasons, each of which a tap appends to the text. */
  suggestions?: readonly Suggestion[];
  isBusy: boolean;
  error: unknown;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

export function ReasonSheet({ draftKey, suggestions, onConfirm, ...sheetProps }: ReasonSheetProps) {
  const { t } = useTranslation('review');
  const form = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: getReasonDraft(draftKey) },
  });

  function appendSuggestion(suggestion: Suggestion) {
    const sentence = t(`suggestions.${suggestion}.text`);
    const reason = form.getValues('reason').trim();
    if (reason.includes(sentence)) return;
    const extendedReason = `${reason} ${sentence}`.trim();
    form.setValue('reason', extendedReason, { shouldValidate: true });
    setReasonDraft(draftKey, extendedReason);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      onConfirm={form.handleSubmit(({ reason }) => onConfirm(reason))}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('reason')}
        multiline
        onChangeText={(reason) => setReasonDraft(draftKey, reason)}
      />
      {suggestions && (
        <View className="mb-1 flex-row flex-wrap gap-2">
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion}
              label={t(`suggestions.${suggestion}.label`)}
              icon="add"
              variant="selected"
              size="compact"
              onPress={() => appendSuggestion(suggestion)}
            />
          ))}
        </View>
      )}
    </ConfirmSheet>
  );
}
