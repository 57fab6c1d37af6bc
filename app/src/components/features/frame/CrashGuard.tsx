import { Component, type ReactNode } from 'react';
import { Announcement, Blank, Stack } from '@/components/common';
import { t } from '@/i18n';
import { clearUnusedCache } from '@/store/lifecycle';

interface Props {
  /** Moves away from what failed, before the children are drawn again. */
  onRestart?: () => void;
  children: ReactNode;
}

export class CrashGuard extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly restart = (): void => {
    // A cached copy that the screen cannot draw would otherwise fail it again before any fetch.
    clearUnusedCache();
    this.props.onRestart?.();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Stack role="alert" grow justify="center">
        <Announcement text={t('frame.crash.title')} />
        <Blank
          icon="error"
          hue="red"
          title={t('frame.crash.title')}
          text={t('frame.crash.text')}
          action={{ label: t('frame.crash.restart'), icon: 'refresh', onPress: this.restart }}
        />
      </Stack>
    );
  }
}
