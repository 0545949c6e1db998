export const attendance = {
  "title": "Attendance",
  "hint": "Who came, and who has stayed away",
  "unnamed": "No name yet",
  "search": "Search by name",
  "noMatch": "Nobody found",
  "noMatchHint": "Check the spelling. People appear here once they have joined the studio.",
  "console": {
    "startNow": "Start session now",
    "defaultTitle": "Group workout",
    "open": "Live and about to start",
    "noneOpen": "Nothing is running. Planned sessions appear here shortly before they start.",
    "live": "Live",
    "soon": "Starts soon",
    "needRollCall": "Roll call missing",
    "needTrainer": "Needs a trainer",
    "manage": "Manage",
    "schedule": "Schedule a session",
    "timetable": "Timetable"
  },
  "rollCall": {
    "title": "Roll call",
    "regular": "Regular",
    "joinedAt": "Joined at %{time}",
    "neverStarted": "Nobody started this session. Tick who was there and confirm, so that they get their credit.",
    "confirm": "Confirm roll call",
    "notSaved": "%{name} was not saved. %{reason}"
  },
  "views": {
    "sessions": "Sessions",
    "members": "Members",
    "series": "Series",
    "inactive": "Inactive",
    "export": "Export"
  },
  "noSessions": "No sessions yet",
  "noSessionsHint": "Sessions appear here once they have ended.",
  "noSeries": "No series has run yet",
  "seriesHint": "How full each weekly series ran in the last eight weeks.",
  "average": "%{average} on average",
  "averageOf": "%{average} of %{capacity} places on average",
  "noInactive": "Everyone is training",
  "inactiveHint": "Members who have not trained for 14 days appear here.",
  "lastActive": "Last trained: %{day}",
  "neverActive": "Has not trained yet",
  "classes": {
    "one": "%{count} session",
    "other": "%{count} sessions"
  },
  "credited": "Credited",
  "notCredited": "No credit",
  "export": {
    "hint": "A CSV file for a spreadsheet in your language.",
    "firstDate": "First day",
    "lastDate": "Last day",
    "range": "Choose a last day on or after the first, within %{days} days.",
    "save": "Save CSV"
  },
  "refusals": {}
};
