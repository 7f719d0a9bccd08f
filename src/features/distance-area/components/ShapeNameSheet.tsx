import { useTranslation } from 'react-i18next';

import { PromptSheet } from '../../../shared/components/PromptSheet';
import { nameSchema } from '../../../shared/utils/schemas';

type Props = {
  title: string;
  initialName: string;
  onSubmit(name: string): Promise<boolean>;
  onClose(): void;
};

export function ShapeNameSheet({ initialName, ...sheetProps }: Props) {
  const { t } = useTranslation();
  return (
    <PromptSheet
      {...sheetProps}
      field={{ label: t('common.name'), selectTextOnFocus: true }}
      initialText={initialName}
      schema={nameSchema}
    />
  );
}
