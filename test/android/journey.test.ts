import { Script } from 'node:vm';

import { BUNDLE_NAME } from '../../dev/android/runtime/errors';
import { step, takeJourney } from '../../dev/android/runtime/journey';

/** Speaks to the native side as React Native does, and shows two buttons. */
const bundleWith = (onPress) => `
  const ui = nativeFabricUIManager;
  const view = (type, props, ...children) => {
    const node = ui.createNode(1, type, 1, props, {});
    children.forEach((child) => ui.appendChild(node, child));
    return node;
  };
  const words = (text) => view('RCTRawText', { text });
  const button = (name, props) =>
    view('RCTView', { role: 'button', ...props }, view('RCTText', {}, words(name)));
  const draw = (...views) => ui.completeRoot(1, views);
  ui.registerEventHandler(() => { ${onPress} });
  RN$registerCallableModule('AppRegistry', () => ({
    runApplication: () =>
      draw(button('Save'), button('Unlock', { accessibilityState: { disabled: true } })),
  }));`;

const failureOf = (onPress, next = async (t) => t.describeScreen()) =>
  takeJourney(
    {
      name: 'Saving',
      steps: [
        step('start', (t) => t.start()),
        step('save', (t) => t.press('Save')),
        step('go on', next),
      ],
    },
    new Script(bundleWith(onPress), { filename: BUNDLE_NAME }),
  );

test('a journey in which nothing goes wrong passes', async () => {
  const later = `setTimeout(() => draw(button('Saved')), 500)`;
  expect(await failureOf(later, async (t) => t.see('Saved'))).toBeNull();
});

test.each([
  ['an exception', `throw new Error('Boom')`, 'Boom'],
  ['one in a timer', `setTimeout(() => { throw new Error('Boom') }, 900)`, 'Boom'],
  [
    'one that React Native reports',
    `nativeModuleProxy.ExceptionsManager.reportException({ message: 'Boom' })`,
    'Boom',
  ],
  ['raw text', `draw(view('RCTView', {}, words('0')))`, '“0” is drawn outside a <Text>'],
  ['a missing built-in', `[2, 1].toSorted()`, 'toSorted is not a function'],
  ['one whose error is caught', `try { crypto.randomUUID() } catch {}`, 'crypto is not defined'],
])('%s fails the step', async (_fault, code, message) => {
  const failure = await failureOf(code);
  expect(failure).toMatch(/^Saving: save\n/);
  expect(failure).toContain(message);
});

test.each([
  ['toSorted', '[]'],
  ['toSorted', 'new Uint8Array()'],
  ['groupBy', 'Object'],
  ['groupBy', 'Map'],
  ['fromAsync', 'Array'],
  ['map', 'new Set().values()'],
  ['crypto', 'globalThis'],
  ['PluralRules', 'Intl'],
])('a library that looks for %s in %s does not find it', async (name, owner) => {
  const look = `draw(button('${name}' in ${owner} ? 'Found' : 'Missing'))`;
  expect(await failureOf(look, async (t) => t.see('Missing'))).toBeNull();
});

test('a missing control fails with what is on screen', async () => {
  expect((await failureOf('', (t) => t.press('Save', 'tab')))?.split('\n')).toEqual([
    'Saving: go on',
    'Error: No tab is named “Save”.',
    'On screen:',
    '    button “Save”',
    '    button “Unlock” (disabled)',
  ]);
});

test.each([
  ['disabled', ''],
  ['in another tab', `draw(view('RNSScreen', { activityState: 0 }, button('Unlock')))`],
  ['beneath a screen', `draw(view('RNSScreenStack', {}, button('Unlock'), button('Back')))`],
  ['behind a dialog', `draw(view('RCTModalHostView', {}, button('Cancel')), button('Unlock'))`],
])('a control that is %s cannot be pressed', async (_where, code) => {
  expect(await failureOf(code, (t) => t.press('Unlock'))).toMatch(/go on\nError: .*“Unlock”/);
});
