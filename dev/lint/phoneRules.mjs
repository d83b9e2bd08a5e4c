// These rules reject code that works in the preview or in Jest but fails on a phone.

const CLASS_NAME = 'JSXAttribute[name.name=/[cC]lassName$/]';
const CONDITIONAL = ':matches(ConditionalExpression, LogicalExpression)';
const WEB_ONLY_CLASS = /(^|[\s:])(-?space-[xy]-|divide-|grid($|[\s-])|fixed($|\s))/;
const STATEFUL_CLASS = /(^|\s)(shadow|scale-|transition|active:)/;
const UNSTYLED_COMPONENT =
  /^(Animated.*|BottomSheet.*|FlashList|Svg|LinearGradient|GestureHandlerRootView|KeyboardAwareScrollView|KeyboardStickyView)$/;

const buildStringSelector = (pattern) =>
  `:matches(Literal[value=${pattern}], TemplateElement[value.raw=${pattern}])`;

const buildBranchSelector = (branch) => `[${branch}.value=${STATEFUL_CLASS}]`;

const HERMES_MESSAGE = 'Hermes does not implement it.';

export const phoneRules = {
  'no-restricted-syntax': [
    'error',
    {
      selector: `${CLASS_NAME} ${buildStringSelector(WEB_ONLY_CLASS)}`,
      message: 'space-*, divide-*, grid and fixed have no effect on a phone.',
    },
    {
      selector: `${CLASS_NAME} ${CONDITIONAL}:matches(${[
        buildBranchSelector('right'),
        `${buildBranchSelector('consequent')}:not(${buildBranchSelector('alternate')})`,
        `${buildBranchSelector('alternate')}:not(${buildBranchSelector('consequent')})`,
      ].join(', ')})`,
      message:
        'NativeWind throws when shadow-*, scale-*, transition-* or active:* appears after mount. ' +
        'Give the other branch a neutral value, such as shadow-none or scale-100.',
    },
    {
      selector:
        'JSXOpeningElement[name.name="Pressable"] > JSXAttribute[name.name="style"] > * > :function',
      message: 'NativeWind drops a style function on a phone. Use active:* classes.',
    },
    {
      selector: `JSXOpeningElement:matches([name.name=${UNSTYLED_COMPONENT}], [name.object.name="Animated"]) > ${CLASS_NAME}`,
      message: 'className is unreliable on animated and third-party views. Use style.',
    },
    {
      selector: 'JSXAttribute[name.name="maxLength"]',
      message: 'maxLength breaks Japanese and Telex composition. Show a counter and validate.',
    },
    {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message: 'src/ has no web branch. Add a stand-in under dev/preview/.',
    },
  ],
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};
