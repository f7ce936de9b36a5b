import { COLORS } from '@demitasse/core'
import { copyText, shareText } from '@demitasse/platform'
import { useState } from 'react'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { Button, Card, ConfirmButton, Text } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'

const ROTATE_CONFIRMATION = {
  title: 'Replace the invite link?',
  message: 'The current link and QR code stop working. Members and pending requests stay.',
  confirmLabel: 'Replace link',
}

export function InviteCard({ chapter: { id, name, inviteUrl } }) {
  const [copiedUrl, setCopiedUrl] = useState(null)
  const rotation = useApiMutation('rotateInviteCode', { invalidates: ['chapters'] })
  const isCopied = copiedUrl === inviteUrl

  async function copyLink() {
    if (await copyText(inviteUrl)) setCopiedUrl(inviteUrl)
  }

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label="Invite QR code"
        className="self-center overflow-hidden rounded-button"
      >
        <QRCode
          value={inviteUrl}
          size={168}
          quietZone={16}
          color={COLORS.background}
          backgroundColor={COLORS.primary}
        />
      </View>
      <Text selectable variant="caption" color="secondary" isCentered>
        {inviteUrl}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="secondary"
          icon={isCopied ? 'check' : 'copy'}
          label={isCopied ? 'Copied' : 'Copy'}
          onPress={copyLink}
          className="grow"
        />
        {shareText && (
          <Button
            isCompact
            variant="secondary"
            icon="share"
            label="Share"
            onPress={() => shareText(`Join ${name} on Demitasse: ${inviteUrl}`)}
            className="grow"
          />
        )}
        <ConfirmButton
          variant="secondary"
          icon="refresh-cw"
          label="New link"
          className="grow"
          confirmation={ROTATE_CONFIRMATION}
          mutation={rotation}
          input={{ params: { id } }}
        />
      </View>
    </Card>
  )
}
