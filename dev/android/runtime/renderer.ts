import { inert } from '../modules/inert';
import type { Engine } from './engine';

/** A native view, as React last committed it. */
export interface NativeView {
  tag: number;
  type: string;
  props: Record<string, unknown>;
  children: NativeView[];
  /** React's own object for the view, by which it is sent events. */
  handle: unknown;
}

type Props = NativeView['props'];

export const DISPLAY = { width: 390, height: 844 };
const ROW_HEIGHT = 64;
const TEXT_TYPES = ['RCTText', 'RCTSelectableText', 'RCTVirtualText', 'AndroidTextInput'];

/** Nothing is laid out. A list places its rows absolutely, and every other view fills the display. */
export const sizeOf = ({ props }: NativeView) =>
  props.position === 'absolute' ? { ...DISPLAY, height: ROW_HEIGHT } : DISPLAY;

export const everyView = (views: NativeView[]): NativeView[] =>
  views.flatMap((view) => [view, ...everyView(view.children)]);

/** Stands in for Fabric's native half. It keeps the tree that React commits, and draws nothing. */
export function createRenderer({ global, copyIn }: Engine, report: (problem: string) => void) {
  let roots: NativeView[] = [];
  let dispatch: (handle: unknown, event: string, payload: unknown) => void;
  const laidOut = new Set<number>();

  // Reanimated copies a view member by member. A real one looks like an empty object.
  const opaque = (view: NativeView): NativeView =>
    Object.create(
      global.Object.prototype,
      Object.fromEntries(Object.entries(view).map(([key, value]) => [key, { value }])),
    );

  function clone({ tag, type, handle, props }: NativeView, children: NativeView[], changed = {}) {
    return opaque({ tag, type, handle, children, props: { ...props, ...changed } });
  }

  const send = (view: NativeView, event: string, payload = {}) =>
    dispatch(view.handle, event, copyIn({ ...payload, target: view.tag }));

  function mount(view: NativeView) {
    if (!TEXT_TYPES.includes(view.type)) refuseRawText(view.children);
    if (!view.props.onLayout || laidOut.has(view.tag)) return;
    laidOut.add(view.tag);
    queueMicrotask(() => send(view, 'topLayout', { layout: { x: 0, y: 0, ...sizeOf(view) } }));
  }

  function refuseRawText(views: NativeView[]) {
    for (const { type, props } of views) {
      if (type === 'RCTRawText') report(`“${props.text}” is drawn outside a <Text>.`);
    }
  }

  const uiManager = inert({
    createNode: (tag: number, type: string, _root: number, props: Props | null, handle: unknown) =>
      opaque({ tag, type, handle, children: [], props: props ?? {} }),
    cloneNodeWithNewProps: (view: NativeView, props: Props) =>
      clone(view, [...view.children], props),
    cloneNodeWithNewChildren: (view: NativeView) => clone(view, []),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, props: Props) => clone(view, [], props),
    appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: NativeView[], child: NativeView) => set.push(child),
    completeRoot(_root: number, set: NativeView[]) {
      roots = set;
      refuseRawText(roots);
      everyView(roots).forEach(mount);
    },
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_DefaultEventPriority: 0,
    unstable_getCurrentEventPriority: () => 0,
  });

  return { uiManager, send, roots: () => roots };
}
