import type { NativeView } from './renderer';

/** A string must be the whole name. */
export type Name = string | RegExp;

/** Something on screen, much as TalkBack would read it. Words alone have the role `text`. */
export interface ScreenItem {
  role: string;
  name: string;
  isDisabled: boolean;
  view: NativeView;
}

const ROLE_OF_TYPE: Record<string, string> = {
  AndroidTextInput: 'textbox',
  RCTScrollView: 'scroller',
  RCTText: 'text',
  RCTSelectableText: 'text',
};
const ICON_GLYPHS = /\p{Private_Use}/gu;

const isHidden = ({ type, props }: NativeView) =>
  props.display === 'none' || (type === 'RNSScreen' && props.activityState === 0);

const showing = (views: NativeView[]): NativeView[] =>
  views
    .filter((view) => !isHidden(view))
    .flatMap((view) => [
      view,
      ...showing(view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children),
    ]);

function wordsIn({ type, props, children }: NativeView): string {
  if (type === 'RCTRawText') return String(props.text);
  return children.map(wordsIn).join(type.endsWith('Text') ? '' : ' ');
}

function itemOf(view: NativeView): ScreenItem[] {
  const { role, accessibilityRole, accessibilityLabel, accessibilityState } = view.props;
  const found = role ?? accessibilityRole ?? ROLE_OF_TYPE[view.type];
  if (!found && !accessibilityLabel) return [];
  const words = String(accessibilityLabel ?? (found === 'scroller' ? '' : wordsIn(view)));
  const name = words.replace(ICON_GLYPHS, '').replace(/\s+/g, ' ').trim();
  const isDisabled = (accessibilityState as { disabled?: boolean } | null)?.disabled === true;
  return [{ role: String(found ?? 'text'), name, isDisabled, view }];
}

/** Leaves out the other tabs, the screens beneath this one, and whatever a dialog covers. */
export function itemsOnScreen(roots: NativeView[]): ScreenItem[] {
  const views = showing(roots);
  const dialog = views.findLast(({ type }) => type === 'RCTModalHostView');
  return (dialog ? showing([dialog]) : views).flatMap(itemOf);
}

export const isNamed = ({ name }: ScreenItem, wanted: Name) =>
  typeof wanted === 'string' ? name === wanted : wanted.test(name);

/** A line for each item, without the words that the control before them has already given. */
export function describeScreen(items: ScreenItem[]): string[] {
  let control = '';
  return items.flatMap(({ role, name, isDisabled }) => {
    if (role === 'text') return control.includes(name) ? [] : [name];
    control = name;
    return name ? [`${role} “${name}”${isDisabled ? ' (disabled)' : ''}`] : [];
  });
}
