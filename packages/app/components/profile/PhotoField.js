import { pickPhoto } from '@demitasse/platform'
import { ApiError, ROUTES } from '@demitasse/protocol'
import { useMutation } from '@tanstack/react-query'
import { View } from 'react-native'

import { Avatar, Button, ErrorText } from '@/components/ui'
import { useApiMutation } from '@/lib/api/hooks'
import { useAccount } from '@/lib/session/account'

/** Uploads or removes the photo at once, independently of the form around it. */
export function PhotoField() {
  const { user, profile } = useAccount()
  const upload = useApiMutation('uploadPhoto', { invalidates: ['account'] })
  const removal = useApiMutation('deletePhoto', { invalidates: ['account'] })
  const picker = useMutation({
    mutationFn: pickPhoto,
    onSuccess(file) {
      if (!file) return
      const body = new FormData()
      body.append(ROUTES.uploadPhoto.fileField, file)
      upload.mutate({ body })
    },
  })

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-4">
        <Avatar isLarge member={{ displayName: profile?.displayName, photoPath: user.photoPath }} />
        <View className="flex-1 flex-row flex-wrap gap-2">
          <Button
            isCompact
            variant="secondary"
            icon="camera"
            label={user.photoPath ? 'Change photo' : 'Add a photo'}
            isLoading={upload.isPending}
            onPress={picker.mutate}
          />
          {user.photoPath && (
            <Button
              isCompact
              variant="plain"
              label="Remove photo"
              isLoading={removal.isPending}
              onPress={removal.mutate}
            />
          )}
        </View>
      </View>
      <ErrorText
        error={picker.isError ? new ApiError('invalid_photo') : (upload.error ?? removal.error)}
      />
      {upload.error?.isRetryable && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh-cw"
          label="Retry upload"
          onPress={() => upload.mutate(upload.variables)}
        />
      )}
    </View>
  )
}
