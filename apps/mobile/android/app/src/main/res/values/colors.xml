<resources>
  <!-- Black in every theme: a launch at night must not flash. -->
  <color name="window_background">#000000</color>
</resources>
