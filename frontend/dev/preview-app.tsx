import type { ReactElement } from "react"

import { App } from "@/app"

import { previewServices } from "./preview-services"

export function PreviewApp(): ReactElement {
  return <App services={previewServices} />
}
