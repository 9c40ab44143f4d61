interface MessageNames {
  recipientName: string;
  agentName: string;
}

/** A placeholder that starts a line takes the separator after it; any other takes the one before it. */
const PLACEHOLDER_PATTERN =
  /^\{(?:name|agent)\}[ ,]*|[ ,–]*\{(?:name|agent)\}/gm;

/** Replaces `{name}` and `{agent}`. An empty name is removed together with its separator. */
export function fillMessage(
  template: string,
  { recipientName, agentName }: MessageNames,
): string {
  return template
    .replace(PLACEHOLDER_PATTERN, match => {
      const name = (
        match.includes('{name}') ? recipientName : agentName
      ).trim();
      return name && match.replace(/\{\w+\}/, () => name);
    })
    .trim();
}
