import {caseSizeOf} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Sheet, Text} from '../../components';
import type {RecordForm} from '../../hooks/useRecordForm';
import {useRow} from '../../hooks/workspace';

type Question = {before: number; size: number; barcodes: string};

/** Saves a product. If its case has a new size, it first asks about the codes that count the old one. */
export function useResizeQuestion(form: RecordForm<'product'>): {
  save(): Promise<void>;
  sheet: ReactElement | null;
} {
  const {t} = useTranslation();
  const stored = useRow('products', form.getValues('id'));
  const [question, setQuestion] = useState<Question | null>(null);

  async function save(): Promise<void> {
    const {caseSize: size, caseBarcodes = []} = form.getValues();
    const before = stored && caseSizeOf(stored);
    const codes = caseBarcodes.filter(({units}) => units === before).map(each => each.barcode);
    if (!size || !before || size === before || codes.length === 0) return form.save();
    setQuestion({before, size, barcodes: codes.join(', ')});
  }

  function saveCounting(units: number): Promise<void> {
    form.getValues('caseBarcodes')?.forEach((code, index) => {
      if (code.units === question?.before) form.setValue(`caseBarcodes.${index}.units`, units);
    });
    setQuestion(null);
    return form.save();
  }

  const sheet = question && (
    <Sheet
      title={t('catalogue.resized.question', question)}
      onClose={() => setQuestion(null)}
      footer={
        <ButtonRow>
          <Button
            variant="soft"
            label={t('catalogue.resized.keep', question)}
            onPress={() => saveCounting(question.before)}
          />
          <Button
            label={t('catalogue.resized.follow', question)}
            onPress={() => saveCounting(question.size)}
          />
        </ButtonRow>
      }>
      <Text tone="quiet">{t('catalogue.resized.text', question)}</Text>
    </Sheet>
  );
  return {save, sheet};
}
