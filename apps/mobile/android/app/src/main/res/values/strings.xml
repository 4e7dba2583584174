<resources>
  <string name="app_name">Skipper Toolbox</string>
</resources>
