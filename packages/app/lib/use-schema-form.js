import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

/** A form that validates and normalizes with the same `schema` as the server. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues })
}

/** The first error of a list field. `fieldState.error` is an array when it belongs to one item. */
export function getListError(fieldState) {
  return [fieldState.error].flat().find(Boolean)
}
