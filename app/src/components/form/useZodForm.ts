import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { describeIssue } from '../../i18n/issueText';

export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema as z.ZodType<FieldValues, FieldValues>, {
      error: describeIssue,
    }) as unknown as Resolver<Input, unknown, Output>,
  });
}
