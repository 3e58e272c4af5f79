/** The body of every refusal. `message` is fit to show; `fields` maps a dotted path to its fault. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}
