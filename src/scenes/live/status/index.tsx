import {useNavigation} from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {FittedText} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {briefLabelIn} from 'i18n/players';
import {tagInBrief, tagInWords} from 'i18n/rallies';
import {useTheme} from 'theme';
import type {QuickTap} from 'volleyball/match/quickEntry';
import {removePendingTag} from 'volleyball/match/recording';
import type {Roster} from 'volleyball/team';

import {useWholeLive, type Live} from '../feed';
import {useRecorder} from '../recorder';
import {Pill} from './Pill';
import {useStyles} from './styles';
import {useStatus} from './useStatus';

function promptFor(waiting: QuickTap, roster: Roster): string {
  return waiting.play === undefined
    ? t('live.status.chooseAction', {
        player: briefLabelIn(roster, waiting.playerId),
      })
    : t('live.status.choosePlayer', {
        action: upperFirst(t(`log.play.${waiting.play}`)),
      });
}

/** The latest tags that fit. A counter before them opens the tag sheet, which lists all. */
function PendingTags({live, room}: {live: Live; room: number}): ReactNode {
  const recorder = useRecorder();
  const {record, roster} = live;
  const tags = record.pendingTags;
  const hidden = tags.length > room ? tags.length - room + 1 : 0;
  return (
    <>
      {hidden > 0 && (
        <Pill
          label={`+${hidden}`}
          name={t('live.status.moreTags', {count: hidden})}
          onPress={recorder.openTagSheet}
        />
      )}
      {tags.slice(hidden).map((tag, index) => (
        <Pill
          key={index}
          label={tagInBrief(tag, roster)}
          name={t('live.tag.remove', {tag: tagInWords(tag, roster)})}
          icon="x"
          onPress={() =>
            recorder.change(match => removePendingTag(match, hidden + index))
          }
        />
      ))}
    </>
  );
}

interface ShortcutProps {
  icon: IconName;
  label: string;
  name: string;
  onPress(): void;
}

function Shortcut({icon, label, name, onPress}: ShortcutProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={name} style={styles.shortcut} onPress={onPress}>
      <Icon name={icon} />
      <FittedText variant="tiny">{label}</FittedText>
    </Touchable>
  );
}

const Shortcuts = memo(function LineShortcuts(): ReactNode {
  const navigation = useNavigation();
  const {matchId, open} = useRecorder();
  return (
    <>
      <Shortcut
        icon="land-plot"
        label={t('live.formationShort')}
        name={t('live.formation')}
        onPress={() => open({name: 'formation'})}
      />
      <Shortcut
        icon="list-ordered"
        label={t('log.title')}
        name={t('log.title')}
        onPress={() => navigation.navigate('RallyLog', {matchId})}
      />
    </>
  );
});

/** The line below the court: the rally in play, or the last entry. */
export function StatusLine(): ReactNode {
  const styles = useStyles();
  const {isTablet} = useTheme();
  const live = useWholeLive();
  const {waiting} = live;
  const {words, offer} = useStatus(live);
  const tagCount = live.record.pendingTags.length;
  const isTagging = waiting !== null || tagCount > 0;
  const prompt = waiting && promptFor(waiting, live.roster);
  const placesForPrompt = waiting ? 1 : 0;
  const needsWholeLine = !isTablet && tagCount + placesForPrompt > 2;
  return (
    <View style={styles.line}>
      <PendingTags live={live} room={(isTablet ? 4 : 3) - placesForPrompt} />
      <FittedText
        variant={isTagging ? 'captionBold' : 'caption'}
        tone={isTagging ? 'text' : 'muted'}
        numberOfLines={2}
        aria-live="polite"
        fill>
        {isTagging ? prompt : words}
      </FittedText>
      {offer && !isTagging && (
        <Pill
          isOffer
          label={offer.label}
          name={offer.name}
          onPress={offer.accept}
        />
      )}
      <View style={needsWholeLine ? styles.hidden : styles.shortcuts}>
        <Shortcuts />
      </View>
    </View>
  );
}
