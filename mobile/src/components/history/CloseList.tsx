import type { RatePoint } from '@morocota/core';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { TextContext } from '../../i18n/rateTexts';
import { tw } from '../../theme';
import CloseRow from './CloseRow';

type Props = {
  series: RatePoint[];
  context: TextContext;
  header: ReactElement;
};

const ROW_BATCH_SIZE = 5;
/** In viewport heights. The default, 21, would mount most of a year's rows. */
const RENDER_WINDOW_SIZE = 5;

/** The daily closes, newest first. They follow `header` in an interruptible render. */
export default function CloseList({ series, context, header }: Props) {
  const deferredSeries = useDeferredValue(series, []);
  const points = useMemo(() => [...deferredSeries].reverse(), [deferredSeries]);

  return (
    <FlatList
      data={points}
      keyExtractor={point => point.day}
      renderItem={({ item }) => <CloseRow point={item} context={context} />}
      ListHeaderComponent={header}
      initialNumToRender={ROW_BATCH_SIZE}
      maxToRenderPerBatch={ROW_BATCH_SIZE}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={tw`px-4 pb-4 pt-1`}
    />
  );
}
