import { useMutation } from "@tanstack/react-query";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";

import {
  definitionDraftSchema,
  type Definition,
  type DefinitionDraft,
} from "../contract/definitions";
import { ResponseError } from "../services/api-errors";
import {
  getInitialFormValues,
  validateDefinitionForm,
  type DefinitionFormValues,
} from "../services/definition-form";
import { handleWriteError, runAsMember } from "../stores/member-actions";
import { showToast } from "../stores/toast-store";
import { useInvalidateDefinitions } from "./useInvalidateDefinitions";
import { useServices } from "./useServices";
import { useWord } from "./useWord";

/** The state of the form that edits `definition`, or creates one when it is undefined. */
export function useDefinitionForm(wordId: string, definition: Definition | undefined) {
  const { t } = useTranslation("definitionForm");
  const { requestApi } = useServices();
  const invalidateDefinitions = useInvalidateDefinitions();
  const entry = useWord(wordId).data;
  const defaultClass = definitionDraftSchema.shape.class.safeParse(entry?.class).data;

  function applyDefaultClass(values: DefinitionFormValues): DefinitionFormValues {
    return { ...values, class: values.class ?? defaultClass };
  }

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (draft: DefinitionDraft) =>
      definition
        ? requestApi("updateDefinition", { params: { id: definition.id }, body: draft })
        : requestApi("createDefinition", { body: { ...draft, wordId } }),
    onSuccess: () => {
      showToast(t(definition ? "edit.done" : "create.done"));
      void invalidateDefinitions();
    },
    onError: reportError,
  });

  const formik = useFormik({
    initialValues: getInitialFormValues(definition),
    validate: (values) => validateDefinitionForm(applyDefaultClass(values)),
    onSubmit: (values) => {
      runAsMember(() => mutate(definitionDraftSchema.parse(applyDefaultClass(values))));
    },
  });

  function reportError(error: Error, draft: DefinitionDraft): void {
    if (error instanceof ResponseError && error.body.code === "duplicate_definition") {
      formik.setFieldError("text", error.message);
    } else {
      handleWriteError(error, () => mutate(draft));
    }
  }

  function setField<Name extends keyof DefinitionFormValues>(
    name: Name,
    value: DefinitionFormValues[Name],
  ) {
    void formik.setFieldValue(name, value);
  }

  /** Resolves to the errors that blocked the submission. */
  async function submitForm() {
    const errors = await formik.validateForm();
    await formik.submitForm();
    return errors;
  }

  return {
    values: applyDefaultClass(formik.values),
    errors: formik.submitCount > 0 ? formik.errors : {},
    hasUnsavedChanges: formik.dirty && !isSuccess,
    isSaving: isPending,
    isSaved: isSuccess,
    setField,
    submitForm,
  };
}
