import { useState } from 'react';

import { Button } from '@/components/Button';
import { useSystemBack } from '@/components/useSystemBack';
import { SERVER_ZONE } from '@/domain/import/cells/fileZone';
import { zoneCity } from '@/domain/time/zoneNames';
import { formatOffset } from '@/domain/time/zoneSearch';
import { ZonePicker } from '@/features/reset-time/ZonePicker';
import { useLocalTime } from '@/store/useClock';

import { Options } from './Options';
import { QuestionFrame, type QuestionProps, writtenIn } from './QuestionFrame';

const SERVER_TIME = {
  answer: SERVER_ZONE,
  title: 'Broker server time',
  subtitle: 'New York plus 7 hours. Some brokers differ.',
};

export function ZoneQuestion(props: QuestionProps<'zone'>) {
  const { question } = props;
  const { now, region } = useLocalTime();
  const [zone, setZone] = useState(question.likely);
  const [isSearching, setSearching] = useState(false);
  const stopSearching = () => setSearching(false);
  useSystemBack(isSearching ? stopSearching : null);

  function optionFor(answer: string) {
    if (answer === SERVER_ZONE) return SERVER_TIME;
    const offset = answer === 'UTC' ? 'Usual on crypto exchanges' : formatOffset(answer, now);
    const subtitle = answer === region.zone ? 'This phone’s zone' : offset;
    return { answer, title: zoneCity(answer), subtitle };
  }

  if (isSearching) {
    return (
      <ZonePicker
        value={zone === SERVER_ZONE ? null : zone}
        onChoose={(found) => {
          setZone(found ?? region.zone);
          stopSearching();
        }}
        onBack={stopSearching}
      />
    );
  }

  const zones = new Set([question.likely, region.zone, SERVER_ZONE, 'UTC', zone]);
  return (
    <QuestionFrame
      title="Which time zone?"
      explanation="The file does not say. Choose the one that shows this trade at the time you closed it."
      written={writtenIn(props, ['closed', 'closedTime'])}
      sample={question.sample(zone)}
      onContinue={() => props.onAnswer({ zone })}
      onBack={props.onBack}
    >
      <Options
        label="Time zone"
        options={[...zones].map(optionFor)}
        value={zone}
        onChange={setZone}
      />
      <Button
        variant="quiet"
        icon="magnify"
        label="Another zone"
        onPress={() => setSearching(true)}
      />
    </QuestionFrame>
  );
}
