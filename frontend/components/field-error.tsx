import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { AppText } from "./app-text"
import { Icon } from "./icon"
import { Row } from "./layout"
import { useAnnouncement } from "./use-announcement"

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message)
  if (message === undefined) return null
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name="alert-circle" size={16} color="redText" />
      <AppText role="alert" variant="caption" color="redText" isFlexible>
        {message}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } })
