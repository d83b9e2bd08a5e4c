import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDecideCorrectionMutation, type Correction } from '../../../api/dictionary';
import { Button } from '../../../components/Button';
import { useAuthorName } from '../../../components/content/Author';
import { Text, type TextProps } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { useOpenWord } from '../useOpenWord';

function Comparison({ label, texts, ...props }: TextProps & { label: string; texts: string[] }) {
  const text = texts.join('; ');
  if (text === '') return null;
  return (
    <View className="flex-row gap-3">
      <Text variant="caption" color="tertiary" className="w-20 pt-0.5">
        {label}
      </Text>
      <Text color="secondary" className="flex-1" {...props}>
        {text}
      </Text>
    </View>
  );
}

export function CorrectionRow({ correction }: { correction: Correction }) {
  const { id, entry, author, status } = correction;
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const getAuthorName = useAuthorName();
  const openWord = useOpenWord();
  const showToast = useToast();
  const runMemberAction = useMemberAction();
  const [decideCorrection, { isLoading, isSuccess, originalArgs }] = useDecideCorrectionMutation();

  function renderDecisionButton(decision: 'accept' | 'reject') {
    const sendDecision = async () => {
      await decideCorrection({ id, decision }).unwrap();
      showToast({ message: t(`dictionary.corrections.results.${decision}`) });
    };
    const isChosen = isLoading && originalArgs?.decision === decision;
    return (
      <Button
        isCompact
        variant={decision === 'accept' ? 'primary' : 'secondary'}
        label={t(`dictionary.corrections.decisions.${decision}`)}
        isLoading={isChosen}
        isDisabled={(isLoading && !isChosen) || isSuccess}
        onPress={() => runMemberAction(sendDecision)}
        className="flex-1"
      />
    );
  }

  return (
    <View className="gap-1.5 px-4 pb-4 pt-3">
      <Touchable role="link" onPress={() => openWord(entry)}>
        <Text variant="word">
          {entry.word}
          {entry.reading !== entry.word && <Text color="secondary">{`  ${entry.reading}`}</Text>}
        </Text>
        <Text variant="caption" color="tertiary">
          {getAuthorName(author)}
          {` · ${formatRelativeTime(correction.createdAt)}`}
        </Text>
      </Touchable>
      <Comparison label={t('dictionary.corrections.english')} texts={correction.glosses} />
      <Comparison
        label={t('dictionary.corrections.previous')}
        texts={correction.previousMeanings}
      />
      <Comparison
        label={t('dictionary.corrections.suggested')}
        texts={correction.meanings}
        color="primary"
        weight="semibold"
      />
      <Comparison label={t('dictionary.correction.note')} texts={[correction.note]} />
      {status === 'pending' && (
        <View className="flex-row gap-2 pt-2">
          {renderDecisionButton('reject')}
          {renderDecisionButton('accept')}
        </View>
      )}
    </View>
  );
}
