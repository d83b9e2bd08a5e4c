import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { toRequestError, type RequestError } from '../api/requestError';
import type { FieldSchemas } from '../lib/drafts';
import { findFieldError, type FieldRule } from '../lib/fieldValidation';
import { hasPendingImage } from '../lib/formImages';
import { useDraft } from './useDraft';
import { useErrorMessage } from './useErrorMessage';
import { useFormatters } from './useFormatters';
import { useRequireSession } from './useMemberAction';

/** Field name to error code. `errorCodes` in the translations holds the messages. */
export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

type NullableName<Values> = {
  [Name in keyof Values]: null extends Values[Name] ? Name : never;
}[keyof Values];

/** A form with a draft must list its nullable fields, whose initial values do not show their type. */
type DraftRequirement<Values> =
  | { draftKey?: never }
  | ([NullableName<Values>] extends [never]
      ? object
      : { nullableFields: Record<NullableName<Values>, object> });

interface FormOptions<Values> {
  /** Keeps the values across failures and restarts: `thread:new`, `reply:<threadId>`. */
  draftKey?: string;
  /** Checks the stored draft's value of each field that can be null. */
  nullableFields?: FieldSchemas;
  /** JSON values, named as in the request body. Amounts are the text that the user typed. */
  initialValues: Values;
  /** The operation's entry in `fieldRules`. */
  rules?: Partial<Record<string, FieldRule>>;
  /** For rules that span fields or that the OpenAPI file cannot state. */
  validate?: (values: Values) => FieldErrors<Values>;
  isOpenToGuests?: boolean;
  /** Rejects with the request's error, as `unwrap()` does. */
  onSubmit: (values: Values, idempotencyKey: string) => Promise<unknown>;
}

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** For a change that depends on the latest value, such as a finished upload. */
  onUpdate: (update: (value: Value) => Value) => void;
  error?: string;
  rule?: FieldRule;
}

export interface FormStatus {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  hasFieldErrors: boolean;
  errorMessage: string | undefined;
  isDraftRestored: boolean;
  discardDraft: () => void;
}

export function useForm<Values extends object>(
  options: FormOptions<Values> & NoInfer<DraftRequirement<Values>>,
) {
  const { draftKey, initialValues, rules = {}, validate, isOpenToGuests, onSubmit } = options;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const requireSession = useRequireSession();
  const draft = useDraft(draftKey, initialValues, options.nullableFields);
  const [fieldErrors, setFieldErrors] = useState<FieldErrors<Values>>({});
  const [requestError, setRequestError] = useState<RequestError>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State lags a render behind a double tap.
  const isSubmitLocked = useRef(false);

  function setValues(changes: Partial<Values>) {
    draft.replaceDraft({
      values: { ...draft.getDraft().values, ...changes },
      idempotencyKey: null,
    });
    const clearedErrors = Object.fromEntries(Object.keys(changes).map((name) => [name, undefined]));
    setFieldErrors((errors) => ({ ...errors, ...clearedErrors }));
    setRequestError(undefined);
  }

  function translateFieldError(code: string, rule: FieldRule = {}): string {
    return t(`errorCodes.${code}`, {
      defaultValue: t('errorCodes.invalid'),
      min: formatNumber(rule.minLength ?? rule.minimum ?? 0),
      max: formatNumber(rule.maxLength ?? rule.maximum ?? rule.maxItems ?? 0),
    });
  }

  function getField<Name extends keyof Values & string>(name: Name): FieldProps<Values[Name]> {
    function onChange(value: Values[Name]) {
      const changes: Partial<Values> = {};
      changes[name] = value;
      setValues(changes);
    }
    const code = fieldErrors[name];
    return {
      value: draft.values[name],
      onChange,
      onUpdate: (update) => onChange(update(draft.getDraft().values[name])),
      error: code && translateFieldError(code, rules[name]),
      rule: rules[name],
    };
  }

  function findErrors(values: Values): FieldErrors<Values> {
    const ruleErrors = Object.entries(values).map(([name, value]) => [
      name,
      hasPendingImage(value) ? 'image_not_uploaded' : findFieldError(value, rules[name] ?? {}),
    ]);
    const errors = [...ruleErrors, ...Object.entries(validate?.(values) ?? {})];
    return Object.fromEntries(errors.filter(([, code]) => code)) as FieldErrors<Values>;
  }

  async function sendDraft() {
    const { values, idempotencyKey: previousKey } = draft.getDraft();
    const idempotencyKey = previousKey ?? uuid.v4();
    draft.replaceDraft({ values, idempotencyKey });
    setIsSubmitting(true);
    try {
      await onSubmit(values, idempotencyKey);
      // Text typed during the request is a new draft.
      if (draft.getDraft().values === values) draft.discardDraft();
    } catch (cause) {
      const error = toRequestError(cause);
      setRequestError(error);
      const ownErrors = Object.entries(error.fieldErrors).filter(([name]) => name in values);
      setFieldErrors(Object.fromEntries(ownErrors) as FieldErrors<Values>);
    } finally {
      setIsSubmitting(false);
    }
  }

  async function submit() {
    if (isSubmitLocked.current) return;
    const errors = findErrors(draft.getDraft().values);
    setFieldErrors(errors);
    setRequestError(undefined);
    if (Object.keys(errors).length > 0) return;

    isSubmitLocked.current = true;
    if (isOpenToGuests || (await requireSession())) await sendDraft();
    isSubmitLocked.current = false;
  }

  return {
    values: draft.values,
    getField,
    setValues,
    submit,
    isSubmitting,
    hasFieldErrors: Object.values(fieldErrors).some(Boolean),
    errorMessage: requestError && getErrorMessage(requestError),
    isDraftRestored: draft.isRestored,
    discardDraft: draft.discardDraft,
  };
}
