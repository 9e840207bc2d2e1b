export const RSVP_STYLES = {
  going: { tone: "success", icon: "check" },
  maybe: { tone: "warning", icon: "help-outline" },
  no: { tone: "danger", icon: "close" },
  invited: { tone: "neutral", icon: "mail-outline" },
} as const;
