import { Storage } from "expo-sqlite/kv-store"

import type { KeyValueStorage } from "@/services/services"

export const deviceStorage: KeyValueStorage = Storage
