import { Component, createRef, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { sizes } from '@/theme';
import { endZone, styles } from './styles';
import type { ScrollerHandle, ScrollerProps } from './types';

interface State {
  /** The last line that is drawn. Undefined while the list follows new messages. */
  lastId?: string;
  /** A line to scroll to, now that it is drawn. */
  targetId?: string;
}

/** A line in view, and how far below the top of the page it stood before an update. */
type Anchor = { row: Element; top: number } | null;

// A reversed column scrolls from its bottom, so it stays there as the content or the window changes.
const frame: CSSProperties = {
  display: 'flex',
  flex: '1 1 0',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
  outlineOffset: -sizes.outline,
};

/** Enough of the shortest lines to fill half the window. */
const linesPerStep = (): number => Math.max(8, Math.ceil(window.innerHeight / sizes.chip / 2));
const stepsDrawn = 6;
/** So few that drawing them fits in a frame. */
const linesPerSlide = 3;

/**
 * Draws three windows' worth of lines, and slides that stretch along as the reader scrolls. In a
 * browser an inverted FlatList reverses the keys, the text selection and the reading order.
 * It is a class because only a class can measure the page just before an update.
 */
export class Scroller extends Component<ScrollerProps, State> implements ScrollerHandle {
  override state: State = {};
  private readonly element = createRef<HTMLDivElement>();

  toEnd(): void {
    this.setState({ lastId: undefined });
  }

  override getSnapshotBeforeUpdate(): Anchor {
    const top = this.element.current?.getBoundingClientRect().top ?? 0;
    // Not the first: it may lose its day and its name when earlier lines arrive.
    const row = this.rows()
      .slice(1)
      .find((each) => each.getBoundingClientRect().bottom > top);
    return row ? { row, top: row.getBoundingClientRect().top } : null;
  }

  override componentDidMount(): void {
    this.reveal();
  }

  override componentDidUpdate(before: ScrollerProps, _: State, anchor: Anchor): void {
    const element = this.element.current;
    const { lastId, targetId } = this.state;
    if (!element) return;
    if (before.revealId !== this.props.revealId) return this.reveal();

    if (targetId) {
      this.rows()
        .find((row) => row.id === targetId)
        ?.scrollIntoView();
      this.setState({ targetId: undefined });
    } else if (!lastId) {
      element.scrollTop = 0;
    } else if (anchor?.row.isConnected) {
      const drift = anchor.row.getBoundingClientRect().top - anchor.top;
      // Most browsers have corrected it already, and setting it would halt a smooth scroll.
      if (Math.abs(drift) >= 1) element.scrollTop += drift;
    }
    this.slide();
  }

  private rows(): Element[] {
    return [...(this.element.current?.querySelectorAll('article') ?? [])];
  }

  private stretch(): { start: number; end: number } {
    const { lines } = this.props;
    const { lastId } = this.state;
    const end = (lastId && lines.findLastIndex(({ id }) => id === lastId) + 1) || lines.length;
    return { start: Math.max(0, end - linesPerStep() * stepsDrawn), end };
  }

  private idEndingAt(end: number): string | undefined {
    const { lines } = this.props;
    return (lines[Math.max(end, linesPerStep() * stepsDrawn) - 1] ?? lines.at(-1))?.id;
  }

  private reveal(): void {
    const { lines, revealId } = this.props;
    const index = lines.findIndex(({ id }) => id === revealId);
    if (index < 0) return;
    const lastId = this.idEndingAt(index + linesPerStep() * (stepsDrawn - 2));
    this.setState({ lastId, targetId: revealId });
  }

  private readonly slide = (): void => {
    const element = this.element.current;
    // A screen under another has no size.
    if (!element?.clientHeight) return;
    const { lines, hasLater, onNearStart, onNearEnd, onAtEndChange } = this.props;
    const { start, end } = this.stretch();
    const below = -element.scrollTop;
    const above = element.scrollHeight - element.clientHeight - below;
    const margin = element.clientHeight / 2;
    const atEnd = !hasLater && end === lines.length && below < endZone;

    let nextEnd = end;
    if (above < margin && start > 0) nextEnd -= linesPerSlide;
    else if (below < margin) nextEnd += linesPerSlide;
    const lastId = atEnd && below < 1 ? undefined : this.idEndingAt(nextEnd);
    if (lastId !== this.state.lastId) this.setState({ lastId });
    onAtEndChange(atEnd);
    if (start < linesPerStep() * (atEnd ? 1 : stepsDrawn)) onNearStart();
    if (lines.length - end < linesPerStep()) onNearEnd();
    this.reportSeen(element.getBoundingClientRect(), start);
  };

  /** A line is seen once its end is in view, or it fills the lower half. */
  private reportSeen(view: DOMRect, start: number): void {
    const index = this.rows().findLastIndex((row) => {
      const { top, bottom } = row.getBoundingClientRect();
      return bottom <= view.bottom + 1 || top < view.top + view.height / 2;
    });
    const line = this.props.lines[start + index];
    if (line && index >= 0) this.props.onSeen(line);
  }

  override render(): ReactElement {
    const { label, lines, renderLine, header } = this.props;
    const { start, end } = this.stretch();

    return (
      <div
        ref={this.element}
        role="log"
        aria-label={label}
        aria-live={this.state.lastId ? 'off' : 'polite'}
        tabIndex={0}
        onScroll={this.slide}
        onKeyDown={({ key }) => key === 'End' && this.toEnd()}
        style={frame}
      >
        <View style={styles.content}>
          {start === 0 && header}
          {lines.slice(start, end).map((line, index) => (
            <article key={line.id} id={line.id}>
              {renderLine(line, lines[start + index - 1])}
            </article>
          ))}
        </View>
      </div>
    );
  }
}
