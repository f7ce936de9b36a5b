import { useState } from 'react'

import { Screen, ScrollContent } from '@/components/ui'

import { CodeStep } from './CodeStep'
import { EmailStep } from './EmailStep'

export function SignInScreen() {
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)

  function handleCodeSent(sentEmail) {
    setEmail(sentEmail)
    setIsCodeSent(true)
  }

  return (
    <Screen>
      <ScrollContent isCentered>
        {isCodeSent ? (
          <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
        ) : (
          <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
        )}
      </ScrollContent>
    </Screen>
  )
}
