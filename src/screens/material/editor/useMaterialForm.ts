import {
  materialDetailsSchema,
  noteTextSchema,
  type Material,
  type MaterialDetails,
} from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  useAttachmentDraft,
  type AttachmentDraft,
} from '../../../components/attachments/useAttachmentDraft';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useOutbox } from '../../../hooks/useOutbox';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { materialSender } from '../../../store/outbox/studySenders';

export type MaterialFormValues = MaterialDetails & { text: string };

const formSchema = z.discriminatedUnion('type', [
  materialDetailsSchema.extend({ type: z.literal('note'), text: noteTextSchema }),
  materialDetailsSchema.extend({ type: z.enum(['pdf', 'video']), text: z.string() }),
]);

export interface MaterialForm {
  form: UseFormReturn<MaterialFormValues, unknown, MaterialFormValues>;
  fileDraft: AttachmentDraft;
  isFileMissing: boolean;
  submit: () => void;
}

/** Submitting hands the material to the outbox and leaves the screen. */
export function useMaterialForm(
  defaultValues: MaterialFormValues,
  editedMaterial?: Material,
): MaterialForm {
  const navigation = useMainNavigation();
  const outbox = useOutbox();
  const form = useSchemaForm(
    formSchema as z.ZodType<MaterialFormValues, z.ZodTypeDef, MaterialFormValues>,
    defaultValues,
  );
  const fileDraft = useAttachmentDraft();
  const [itemId] = useState(() => nanoid());
  const file = fileDraft.attachments[0]?.file;
  const releaseGuard = useDiscardGuard(form.formState.isDirty || Boolean(file));
  const isFileMissing = form.watch('type') !== 'note' && !file && !editedMaterial;

  const submit = form.handleSubmit(({ text, ...details }) => {
    if (isFileMissing) {
      return;
    }
    const materialId = editedMaterial?.id ?? itemId;
    const hasNewText = details.type === 'note' && text !== defaultValues.text;
    outbox.enqueue(materialSender, {
      id: itemId,
      queueId: materialId,
      attachments: fileDraft.release(),
      payload: {
        ...details,
        materialId,
        text: hasNewText ? text : null,
        sizeBytes: file?.sizeBytes ?? 0,
      },
    });
    releaseGuard();
    navigation.goBack();
  });

  return { form, fileDraft, isFileMissing, submit };
}
