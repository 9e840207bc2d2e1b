import type { Database } from "@/services/database/database";
import type { Services } from "@/services/services.model";

export type StoreDependencies = { services: Services; database: Database };

export type LoadStatus = "loading" | "loaded" | "failed";
