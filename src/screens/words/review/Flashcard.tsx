import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ReviewCard, ReviewRating } from '../../../api/words';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { HanVietText } from '../../dictionary/HanVietText';
import { SpeakButton } from '../../dictionary/SpeakButton';
import { ExampleSentence } from '../../dictionary/word/ExampleSentence';
import { getHeadwordStyle } from '../../dictionary/word/getHeadwordStyle';
import { useEntry } from '../../dictionary/word/useEntry';
import { RATING_TONES } from './ratingTones';
import { useFormatInterval } from './useFormatInterval';
import { RATINGS } from './useReviewSession';

interface FlashcardProps {
  card: ReviewCard;
  isRating: boolean;
  onRate: (rating: ReviewRating) => void;
}

function Answer({ card }: { card: ReviewCard }) {
  const { t } = useTranslation();
  const [example] = useEntry(card.id).data?.senses.flatMap(({ examples }) => examples) ?? [];
  return (
    <View className="gap-4">
      <View className="items-center gap-0.5">
        {card.reading !== card.word && (
          <Text variant="sectionTitle" weight="regular" color="secondary" className="text-center">
            {card.reading}
          </Text>
        )}
        <HanVietText text={card.hanViet} variant="label" color="tertiary" className="text-center" />
      </View>
      <View className="items-center">
        <SpeakButton text={card.reading} />
      </View>
      <View className="items-center gap-1.5 border-t border-border pt-4">
        {card.untranslated && <Tag tone="warning" label={t('dictionary.untranslated')} />}
        <Text variant="sectionTitle" weight="semibold" className="text-center">
          {card.meaningVi}
        </Text>
      </View>
      {example && <ExampleSentence example={example} />}
    </View>
  );
}

function RatingButtons({ card, isRating, onRate }: FlashcardProps) {
  const { t } = useTranslation();
  const { formatInterval } = useFormatInterval();
  return (
    <View className="flex-row gap-2" style={{ opacity: isRating ? 0.5 : 1 }}>
      {RATINGS.map((rating) => {
        const { background, content } = RATING_TONES[rating];
        return (
          <Touchable
            key={rating}
            feedback="shrink"
            disabled={isRating}
            onPress={() => onRate(rating)}
            className={`min-h-[52px] flex-1 items-center justify-center rounded-control py-1 ${background}`}
          >
            <Text weight="semibold" color={content}>
              {t(`words.review.ratings.${rating}`)}
            </Text>
            <Text variant="tag" weight="regular" color={content}>
              {formatInterval(card.intervalSeconds[rating])}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function Flashcard(props: FlashcardProps) {
  const { word, jlpt } = props.card;
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <>
      <ScrollView contentContainerClassName="grow p-4">
        <Card className="grow justify-center gap-1">
          <View className="flex-row justify-center">
            {jlpt !== null && <Tag tone="brand" label={jlpt} />}
          </View>
          <Text role="heading" {...getHeadwordStyle(word)} className="text-center">
            {word}
          </Text>
          {isRevealed ? (
            <Answer card={props.card} />
          ) : (
            <Text color="tertiary" className="text-center">
              {t('words.review.prompt')}
            </Text>
          )}
        </Card>
      </ScrollView>
      <BottomBar>
        {isRevealed ? (
          <RatingButtons {...props} />
        ) : (
          <Button label={t('words.review.showAnswer')} onPress={() => setIsRevealed(true)} />
        )}
      </BottomBar>
    </>
  );
}
