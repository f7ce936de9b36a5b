import { useWatch } from 'react-hook-form'

import { FormTextField } from '@/components/ui'

/** Shows the filled link inputs and one empty one. */
export function LinksField({ form }) {
  const links = useWatch({ control: form.control, name: 'links' })
  const lastFilledIndex = links.findLastIndex((link) => link !== '')

  return links
    .slice(0, lastFilledIndex + 2)
    .map((link, index) => (
      <FormTextField
        key={index}
        form={form}
        name={`links.${index}`}
        label={`Link ${index + 1}`}
        note={index === 0 && `Up to ${links.length}`}
        placeholder="linkedin.com/in/you"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    ))
}
