import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';

import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import {makeStyles} from 'theme';

const useStyles = makeStyles(({colors, radius, space}) => ({
  notice: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  warning: {borderColor: colors.warning, backgroundColor: colors.warningTint},
  good: {borderColor: colors.good, backgroundColor: colors.panel},
}));

const ICONS = {warning: 'triangle-alert', good: 'check'} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof ICONS;
  /** A button that deals with it. */
  action?: ReactNode;
}

/** A message in the flow of the screen. Screen readers hear it when it appears. */
export function Notice({
  message,
  tone = 'warning',
  action,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Row style={[styles.notice, styles[tone]]}>
      <Icon name={ICONS[tone]} tone={tone} />
      <Text variant="captionBold" role="alert" fill>
        {message}
      </Text>
      {action}
    </Row>
  );
}
