import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

/** A form that validates and normalizes with the same `schema` as the server. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues })
}
