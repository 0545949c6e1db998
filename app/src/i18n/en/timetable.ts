export const timetable = {
  refusals: {},
};
