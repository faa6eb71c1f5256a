import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { describeRequestError, getRequestErrorCode } from '../utils/requestErrors';

interface RequestFormOptions<Name extends string> {
  initialValues: Record<Name, string>;
  /** Each returns its field's error message, or null. */
  validators: Record<Name, (value: string) => string | null>;
  /** The field that an API error code belongs to. Other errors belong to the whole form. */
  errorFields?: Record<string, NoInfer<Name>>;
  request: (values: Record<Name, string>) => Promise<unknown>;
}

export interface RequestFormStatus {
  formError: string | null;
  isSubmitting: boolean;
  submit(): void;
}

interface RequestForm<Name extends string> extends RequestFormStatus {
  values: Record<Name, string>;
  getFieldProps(name: Name): { value: string; error: string | null; onChangeText(text: string): void };
}

/** The state of a form that is sent to the server. Errors show from the first submission on. */
export function useRequestForm<Name extends string>({
  initialValues,
  validators,
  errorFields,
  request,
}: RequestFormOptions<Name>): RequestForm<Name> {
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const mutation = useMutation({ mutationFn: request });
  const requestError = mutation.error && describeRequestError(mutation.error);
  const requestErrorField = errorFields?.[getRequestErrorCode(mutation.error)];
  const validateField = (name: Name): string | null => validators[name](values[name]);

  return {
    values,
    formError: requestErrorField ? null : requestError,
    isSubmitting: mutation.isPending,
    getFieldProps: (name) => ({
      value: values[name],
      error:
        (wasSubmitted ? validateField(name) : null) ?? (name === requestErrorField ? requestError : null),
      onChangeText(text) {
        setValues((currentValues) => ({ ...currentValues, [name]: text }));
        if (mutation.isError) mutation.reset();
      },
    }),
    submit() {
      setWasSubmitted(true);
      const isValid = (Object.keys(values) as Name[]).every((name) => validateField(name) === null);
      if (isValid && !mutation.isPending) mutation.mutate(values);
    },
  };
}
