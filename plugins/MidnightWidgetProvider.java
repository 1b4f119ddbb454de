package app.sheaf.mobile.widget;

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.appwidget.AppWidgetManager;
import android.content.ComponentName;
import android.content.Context;
import android.content.Intent;
import android.os.Build;
import com.reactnativeandroidwidget.RNWidgetProvider;
import java.util.Calendar;

/** Adds an update at midnight to the periodic ones, which are at least 30 minutes apart. */
public class MidnightWidgetProvider extends RNWidgetProvider {
  /** The shortest window that Android 12 allows an inexact alarm. */
  private static final long ALARM_WINDOW_MS = 10 * 60 * 1000;

  @Override
  public void onUpdate(Context context, AppWidgetManager widgetManager, int[] widgetIds) {
    super.onUpdate(context, widgetManager, widgetIds);

    ComponentName provider = new ComponentName(context, getClass());
    Intent intent =
        new Intent(AppWidgetManager.ACTION_APPWIDGET_UPDATE)
            .setComponent(provider)
            .putExtra(AppWidgetManager.EXTRA_APPWIDGET_IDS, widgetManager.getAppWidgetIds(provider));
    int flags = PendingIntent.FLAG_UPDATE_CURRENT | PendingIntent.FLAG_IMMUTABLE;
    PendingIntent update = PendingIntent.getBroadcast(context, 0, intent, flags);

    // An RTC alarm does not wake the device, and replaces the alarm with an equal intent.
    AlarmManager alarmManager = context.getSystemService(AlarmManager.class);
    if (Build.VERSION.SDK_INT < Build.VERSION_CODES.S || alarmManager.canScheduleExactAlarms()) {
      alarmManager.setExact(AlarmManager.RTC, getNextMidnightMillis(), update);
    } else {
      alarmManager.setWindow(AlarmManager.RTC, getNextMidnightMillis(), ALARM_WINDOW_MS, update);
    }
  }

  private static long getNextMidnightMillis() {
    Calendar calendar = Calendar.getInstance();
    calendar.add(Calendar.DAY_OF_MONTH, 1);
    calendar.set(Calendar.HOUR_OF_DAY, 0);
    calendar.set(Calendar.MINUTE, 0);
    calendar.set(Calendar.SECOND, 0);
    return calendar.getTimeInMillis();
  }
}
