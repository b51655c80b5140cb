/**
 * The native side of datetimepicker's Android dialogs. `shown` holds the open
 * dialog's options, and `confirm(timestamp)` plays its OK button.
 */
export function createPickerDialog(setAction) {
  let settle = null;

  function close(result) {
    const wasOpen = dialog.shown !== null;
    dialog.shown = null;
    settle?.(result);
    return wasOpen;
  }

  function needActivity() {
    if (!dialog.hasActivity) {
      throw Object.assign(new Error('Not attached to an Activity'), {
        code: 'E_NO_ACTIVITY',
      });
    }
  }

  const dialog = {
    shown: null,
    hasActivity: true,
    async open(options) {
      needActivity();
      dialog.shown = options;
      return new Promise(resolve => (settle = resolve));
    },
    async dismiss() {
      needActivity();
      return close({ action: 'dismissedAction' });
    },
    confirm: timestamp => close({ action: setAction, timestamp, utcOffset: 0 }),
  };
  return dialog;
}
