import { useState } from 'react'

import { Button } from './Button'
import { ConfirmSheet } from './ConfirmSheet'

/** A button that runs `mutation` with `input` after a ConfirmSheet built from `confirmation`. */
export function ConfirmButton({ confirmation, mutation, input, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false)
  const closeSheet = () => setIsOpen(false)
  return (
    <>
      <Button isCompact variant="plain" onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && (
        <ConfirmSheet
          {...confirmation}
          mutation={mutation}
          onConfirm={() => mutation.mutate(input, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
