import type { RequestFailure } from "@/model/anime.model";

/** The rejection of every Jikan client method. `message` is for logs, never for users. */
export class JikanError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "JikanError";
    this.failure = failure;
  }
}
