import { useTranslation } from 'react-i18next';
import type { EntrySummary } from '../../api/dictionary';
import { getStoredWords } from '../../api/storedWords';
import { wordsApi } from '../../api/words';
import { useToast } from '../../components/Toast';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useAppDispatch } from '../../store/hooks';

const { endpoints } = wordsApi;
const UNTRACKED = { track: false };

/** Returns `saveWord` and `removeWord`. Both take effect at once and offer Undo. */
export function useWordActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runMemberAction = useMemberAction();

  /** `undo` waits for `request`, so that the server receives the two in order. */
  function offerUndo(message: string, request: Promise<unknown>, undo: () => Promise<unknown>) {
    const onPress = () => runMemberAction(() => request.then(undo));
    showToast({ message, action: { label: t('common.undo'), onPress } });
    return request;
  }

  const sendRemoval = (id: string) =>
    dispatch(endpoints.removeWord.initiate(id, UNTRACKED)).unwrap();

  const saveWord = (entry: EntrySummary) =>
    runMemberAction(() =>
      offerUndo(
        t('words.saved', { word: entry.word }),
        dispatch(endpoints.saveWord.initiate(entry, UNTRACKED)).unwrap(),
        () => sendRemoval(entry.id),
      ),
    );

  const removeWord = ({ id }: EntrySummary) =>
    runMemberAction(() => {
      const word = dispatch(getStoredWords()).find((savedWord) => savedWord.id === id);
      if (!word) return undefined;
      return offerUndo(t('words.removed', { word: word.word }), sendRemoval(id), () =>
        dispatch(endpoints.restoreWord.initiate(word, UNTRACKED)).unwrap(),
      );
    });

  return { saveWord, removeWord };
}
