import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z, type ZodType } from 'zod';

import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { FormTextField, type TextFieldProps } from './TextField';

type Props<Value> = {
  title: string;
  field: TextFieldProps;
  initialText?: string;
  /** Validates the text and converts it. Its error messages are shown under the field. */
  schema: ZodType<Value, string>;
  submitLabel?: string;
  /** The sheet stays open, with its text, when this resolves to false. */
  onSubmit(value: Value): Promise<boolean | void> | void;
  onClose(): void;
  /** Extra controls below the main button. */
  children?: ReactNode;
};

/** Asks for one value, such as a name or a number. */
export function PromptSheet<Value>({
  title,
  field,
  initialText = '',
  schema,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: Props<Value>) {
  const { t } = useTranslation();
  const resolver = useMemo(
    () => zodResolver(z.object({ text: schema as ZodType<unknown, string> })),
    [schema],
  );
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { text: initialText },
  });
  const submit = handleSubmit(async ({ text }) => {
    if ((await onSubmit(text as Value)) !== false) {
      onClose();
    }
  });
  return (
    <ModalSheet title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="text"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
        {...field}
      />
      <Button
        label={submitLabel ?? t('common.save')}
        isBusy={formState.isSubmitting}
        onPress={submit}
      />
      {children}
    </ModalSheet>
  );
}
