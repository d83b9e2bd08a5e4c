import Flag from 'lucide-react-native/icons/flag';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../../../api/dictionary';
import { IconButton } from '../../../components/IconButton';
import { useSheet } from '../../../components/sheets/SheetContext';
import { useOptionSheet } from '../../../components/sheets/useOptionSheet';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { useShareText } from '../../../hooks/useShareText';
import { CorrectionForm } from '../corrections/CorrectionForm';

function formatEntry({ word, reading, hanViet, meaningsVi }: Entry): string {
  const headword = reading === word ? word : `${word}【${reading}】`;
  return [headword, hanViet?.toUpperCase(), meaningsVi.join('; ')].filter(Boolean).join('\n');
}

/** The header buttons of the word page. */
export function WordActions({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const openSheet = useSheet();
  const chooseOption = useOptionSheet();
  const runMemberAction = useMemberAction();

  function chooseSense() {
    if (entry.senses.length === 1) return Promise.resolve(entry.senses[0]);
    return chooseOption({
      title: t('dictionary.correction.chooseSense'),
      options: entry.senses.map((sense, index) => ({
        value: sense,
        label: `${index + 1}. ${sense.meanings.join('; ')}`,
      })),
    });
  }

  async function suggestCorrection() {
    const sense = await chooseSense();
    if (!sense) return;
    await openSheet({
      title: t('dictionary.correction.title', { word: entry.word }),
      render: (close) => <CorrectionForm entryId={entry.id} sense={sense} onDone={close} />,
    });
  }

  return (
    <>
      <IconButton
        icon={ShareIcon}
        size={22}
        label={t('common.share')}
        onPress={() => shareText(formatEntry(entry))}
      />
      <IconButton
        icon={Flag}
        size={22}
        label={t('dictionary.correction.suggest')}
        onPress={() => runMemberAction(suggestCorrection)}
      />
    </>
  );
}
