import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { RadioRow } from '@/components/RadioRow';
import { RowGroupSlice } from '@/components/RowGroup';
import { InPlaceOfList, ScreenList } from '@/components/ScreenList';
import { Text } from '@/components/Text';
import { formatTime } from '@/domain/time/words';
import { zoneCity } from '@/domain/time/zoneNames';
import { formatOffset, searchZones, type ZoneMatch } from '@/domain/time/zoneSearch';
import { useLocalTime } from '@/store/useClock';
import { space } from '@/theme/tokens';

interface Props {
  search: string;
  /** Null follows the phone. */
  value: string | null;
  onChoose: (zone: string | null) => void;
}

const MARKET_ZONES = [
  'America/New_York',
  'America/Chicago',
  'Europe/London',
  'Europe/Prague',
  'Asia/Tokyo',
  'Australia/Sydney',
  'UTC',
];

type ZoneChoice = Omit<ZoneMatch, 'zone'> & { zone: string | null };

function listZones(search: string, chosen: string | null): ZoneChoice[] {
  if (search) return searchZones(search);
  const zones = new Set([null, chosen, ...MARKET_ZONES]);
  return [...zones].map((zone) => ({ zone, foundAs: null }));
}

export function ZoneList({ search, value, onChoose }: Props) {
  const { now, region } = useLocalTime();
  const choices = listZones(search, value);

  function words({ zone, foundAs }: ZoneChoice) {
    if (zone === null) {
      return {
        title: 'Local time',
        subtitle: `Follows this phone, now in ${zoneCity(region.zone)}`,
      };
    }
    return {
      title: foundAs ? `${zoneCity(zone)} (${foundAs})` : zoneCity(zone),
      subtitle: `${formatTime(now, { ...region, zone })} now · ${formatOffset(zone, now)}`,
    };
  }

  return choices.length === 0 ? (
    <InPlaceOfList>
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No zones found"
        message="Try the capital, or the nearest large city that keeps the same time."
      />
    </InPlaceOfList>
  ) : (
    <ScreenList
      subject={search}
      data={choices}
      ListFooterComponent={
        search ? null : (
          <Text variant="caption" color="inkSoft" align="center" style={styles.more}>
            Search to find any other zone.
          </Text>
        )
      }
      keyExtractor={({ zone }) => zone ?? 'local'}
      renderItem={({ item, index }) => (
        <RowGroupSlice first={index === 0} last={index === choices.length - 1}>
          <RadioRow
            {...words(item)}
            selected={item.zone === value}
            onSelect={() => onChoose(item.zone)}
          />
        </RowGroupSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({ more: { paddingTop: space.lg } });
